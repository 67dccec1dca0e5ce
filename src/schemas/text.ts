import { t } from 'i18next';
import { z } from 'zod/mini';

import { countCodePoints } from '@/domain/limits';

/** Trimmed text of at most `maxLength` code points, which may be empty. */
export function createOptionalText(maxLength: number) {
  return z.string().check(
    z.trim(),
    z.refine(
      (text) => countCodePoints(text) <= maxLength,
      t('validation.tooLong', { limit: maxLength }),
    ),
  );
}

export function createRequiredText(maxLength: number, emptyMessage: string) {
  return createOptionalText(maxLength).check(z.minLength(1, emptyMessage));
}
