import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import errorMessages from '@/locales/en/errors.json';

function hasMessage(code: string): code is keyof typeof errorMessages {
  return Object.hasOwn(errorMessages, code);
}

/** Returns a function that gives the user's text for any thrown value or API error code. */
export function useErrorMessage(): (errorOrCode: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (errorOrCode) => {
      const code = typeof errorOrCode === 'string' ? errorOrCode : getErrorCode(errorOrCode);
      return t(hasMessage(code) ? code : 'unknown');
    },
    [t],
  );
}
