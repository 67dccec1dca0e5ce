import { t } from 'i18next';
import { z } from 'zod/mini';

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/domain/invite-codes';
import { LIMITS } from '@/domain/limits';
import { createOptionalText } from '@/schemas/text';

export function createSendSchema() {
  return z.object({
    recipientIds: z.array(z.string()).check(z.minLength(1, t('sharing:send.recipientsRequired'))),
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
