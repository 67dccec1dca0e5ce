import { t } from 'i18next';
import { z } from 'zod/mini';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export function createEmailSchema() {
  const invalidMessage = t('signIn:email.invalid');
  return z.object({
    email: z.string().check(
      z.trim(),
      z.minLength(1, t('signIn:email.required')),
      z.maxLength(MAX_EMAIL_LENGTH, invalidMessage),
      // Deliberately loose, so that international addresses pass. The server has the full rules.
      z.regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, invalidMessage),
    ),
  });
}

/** Finds a whole code in pasted text, such as "Your code is 123 456". */
export function findCode(text: string): string | null {
  const match = /\b(\d{3})[\s-]?(\d{3})\b/.exec(text);
  return match && match.slice(1).join('');
}

/** Reduces the code field's text, typed or pasted, to at most `CODE_LENGTH` digits. */
export function normalizeCode(text: string): string {
  return findCode(text) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
