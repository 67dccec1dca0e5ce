import { t } from 'i18next';
import { z } from 'zod/mini';

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/domain/invite-codes';
import { LIMITS } from '@/domain/limits';
import { createOptionalText } from '@/schemas/text';

const MAX_RECIPIENT_COUNT = 50;

export function createSendSchema() {
  return z.object({
    recipientIds: z
      .array(z.string())
      .check(
        z.minLength(1, t('sharing:send.recipientsRequired')),
        z.maxLength(
          MAX_RECIPIENT_COUNT,
          t('sharing:send.tooManyRecipients', { limit: MAX_RECIPIENT_COUNT }),
        ),
      ),
    message: createOptionalText(LIMITS.message),
  });
}

export type SendValues = z.infer<ReturnType<typeof createSendSchema>>;

export function createRedeemSchema() {
  const lengthMessage = t('sharing:redeem.wrongLength', { length: INVITE_CODE_LENGTH });
  return z.object({
    code: z
      .string()
      .check(z.overwrite(normalizeInviteCode), z.length(INVITE_CODE_LENGTH, lengthMessage)),
  });
}
