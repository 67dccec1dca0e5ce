import { t } from 'i18next';
import { z } from 'zod/mini';

import { CATEGORIES } from '@/domain/categories';
import { LIMITS } from '@/domain/limits';
import { createOptionalText, createRequiredText } from '@/schemas/text';

// Ancient books have negative years.
const OPTIONAL_YEAR = /^(-?\d{1,4})?$/;
const OPTIONAL_WEB_URL = /^(https?:\/\/\S+)?$/i;

export function createItemSchema() {
  return z.object({
    category: z.enum(CATEGORIES),
    title: createRequiredText(LIMITS.title, t('item:form.titleRequired')),
    creator: createOptionalText(LIMITS.creator),
    year: z.string().check(z.trim(), z.regex(OPTIONAL_YEAR, t('item:form.yearInvalid'))),
    address: createOptionalText(LIMITS.address),
    seasonCount: z.string().check(
      z.trim(),
      z.refine(
        (text) => /^\d*$/.test(text) && Number(text) <= LIMITS.seasons,
        t('item:form.seasonCountInvalid', { limit: LIMITS.seasons }),
      ),
    ),
    note: createOptionalText(LIMITS.note),
    link: createOptionalText(LIMITS.link).check(
      z.regex(OPTIONAL_WEB_URL, t('item:form.linkInvalid')),
    ),
  });
}
