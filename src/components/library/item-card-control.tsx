import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockBadge } from '@/components/common/lock-badge';
import { CheckCircle } from '@/components/ui/check-circle';
import { Checkbox } from '@/components/ui/checkbox';
import { useIsPremium } from '@/contexts/session-context';
import { isItemLocked } from '@/domain/entitlements';
import { useCheckOff } from '@/hooks/library/use-check-off';
import type { ItemCardProps } from '@/hooks/library/use-item-card';

/** The control that overlays a card: its selection mark, its lock, or its checkbox. */
export function ItemCardControl({
  item,
  isSelected,
  className,
}: Pick<ItemCardProps, 'item' | 'isSelected'> & { className: string }) {
  const { t } = useTranslation(['library', 'common']);
  const { checkItem } = useCheckOff();
  const isLocked = isItemLocked(item, useIsPremium());

  if (isSelected !== undefined || isLocked) {
    return (
      <View className={`pointer-events-none h-11 w-11 items-center justify-center ${className}`}>
        {isSelected === undefined ? (
          <LockBadge />
        ) : (
          <CheckCircle key={item.id} color="primary" isChecked={isSelected} />
        )}
      </View>
    );
  }
  return (
    <View className={className}>
      {/* The key stops a recycled card from animating between two items' states. */}
      <Checkbox
        key={item.id}
        label={t('card.checkbox', {
          action: t(`common:markDone.${item.category}`),
          title: item.title,
        })}
        isChecked={item.status === 'done'}
        onChange={(isDone) => checkItem(item, isDone)}
      />
    </View>
  );
}
