import { useTranslation } from 'react-i18next';

import type { FileRefusal } from '@/domain/import-draft';
import { useErrorMessage } from '@/hooks/use-error-message';
import importMessages from '@/locales/en/imports.json';

function hasMessage(code: string): code is keyof typeof importMessages.refusals {
  return Object.hasOwn(importMessages.refusals, code);
}

/** Returns a function that says why a file was refused and what to do about it. */
export function useRefusalMessage(): (refusal: FileRefusal) => string {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  return ({ code, lineNumber }) => {
    const message = hasMessage(code) ? t(`refusals.${code}`) : getErrorMessage(code);
    return lineNumber ? t('refusalWithLine', { message, lineNumber }) : message;
  };
}
