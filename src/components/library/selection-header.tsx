import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/common/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import type { Selection } from '@/hooks/library/use-selection';

interface SelectionHeaderProps {
  selection: Selection;
  selectedCount: number;
  listedIds: readonly string[];
}

export function SelectionHeader({ selection, selectedCount, listedIds }: SelectionHeaderProps) {
  const { t } = useTranslation('library');
  const areAllSelected = selectedCount > 0 && selectedCount === listedIds.length;
  return (
    <ScreenHeader
      title={
        selectedCount > 0 ? t('selection.count', { count: selectedCount }) : t('selection.start')
      }
      left={<IconButton icon={X} label={t('selection.end')} onPress={selection.endSelection} />}
      right={
        <IconButton
          icon={CheckCheck}
          variant={areAllSelected ? 'soft' : 'outline'}
          label={t(areAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
          onPress={() => selection.selectIds(areAllSelected ? [] : listedIds)}
        />
      }
    />
  );
}
