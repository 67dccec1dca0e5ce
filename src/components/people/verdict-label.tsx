import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Verdict } from '@/domain/records';
import { cn } from '@/lib/cn';
import { VERDICT_ICONS } from '@/lib/verdict-icons';

export function VerdictLabel({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const isLoved = verdict === 'loved';
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        icon={VERDICT_ICONS[verdict]}
        color={isLoved ? 'primary' : 'muted-foreground'}
        size={13}
        isFilled={isLoved}
      />
      <Text
        variant="metadataStrong"
        className={cn('shrink', isLoved ? 'text-primary' : 'text-muted-foreground')}
      >
        {t(`verdicts.${verdict}`)}
      </Text>
    </View>
  );
}
