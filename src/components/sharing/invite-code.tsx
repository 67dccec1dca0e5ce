import { differenceInHours } from 'date-fns/differenceInHours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invite } from '@/api/connections';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatInviteCode } from '@/domain/invite-codes';

const HOURS_PER_DAY = 24;

/** Shows placeholders of the same height while `invite` is undefined. */
export function InviteCode({ invite }: { invite: Invite | undefined }) {
  const { t } = useTranslation(['sharing', 'common']);
  if (!invite) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common:loading')}
        className="items-center gap-1"
      >
        <Skeleton className="my-1 h-9 w-52" />
        <Skeleton className="my-0.5 h-3.5 w-44" />
      </View>
    );
  }

  const dayCount = Math.ceil(differenceInHours(invite.expiresAt, new Date()) / HOURS_PER_DAY);
  return (
    <View className="gap-1">
      <Text
        // Spaces make a screen reader spell the code instead of pronouncing it.
        aria-label={t('invite.codeLabel', { code: [...invite.code].join(' ') })}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="text-center font-body-bold text-[32px] leading-[44px] tracking-[3px]"
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="metadata" className="text-center">
        {t('invite.expiry', { count: Math.max(1, dayCount) })}
      </Text>
    </View>
  );
}
