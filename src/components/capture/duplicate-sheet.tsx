import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemSheetHeader } from '@/components/common/item-sheet-header';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import type { Item } from '@/domain/records';
import { describeSubject } from '@/lib/describe-subject';
import { formatTimeAgo } from '@/lib/format';

interface DuplicateSheetProps {
  /** The saved item with the same title. */
  item: Item;
  /** Confirming also gives `item` the details of the chosen search result. */
  canAddDetails?: boolean;
  onConfirm: () => void;
  onSaveAnyway: () => void;
}

/** Asks about a duplicate that only its title suggests. */
export function DuplicateSheet({
  item,
  canAddDetails,
  onConfirm,
  onSaveAnyway,
}: DuplicateSheetProps) {
  const { t } = useTranslation('capture');
  const { closeSheet } = useCurrentSheet();
  return (
    <>
      <ItemSheetHeader subject={item} status={t('duplicate.status')} title={item.title} />
      <View className="gap-0.5">
        <Text variant="bodyStrong">{t('duplicate.question')}</Text>
        <Text variant="metadata">
          {t('duplicate.savedAs', {
            description: describeSubject(item),
            timeAgo: formatTimeAgo(item.createdAt),
          })}
        </Text>
      </View>
      <Button
        size="large"
        label={t(canAddDetails ? 'duplicate.addDetails' : 'duplicate.open')}
        onPress={() => {
          closeSheet();
          onConfirm();
        }}
      />
      <Button
        size="large"
        variant="outline"
        label={t('duplicate.saveAnyway')}
        onPress={() => {
          closeSheet();
          onSaveAnyway();
        }}
      />
    </>
  );
}
