import { useTranslation } from 'react-i18next';

import { ItemSheetHeader } from '@/components/common/item-sheet-header';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import type { Item } from '@/domain/records';
import { describeSubject } from '@/lib/describe-subject';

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
      <Text className="text-muted-foreground">
        {t('duplicate.typedMessage', { description: describeSubject(item) })}
      </Text>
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
