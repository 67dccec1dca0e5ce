import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { sortFolders } from '@/domain/folders';
import type { LibraryFilter } from '@/domain/library-query';
import { useLibrary } from '@/hooks/use-library';
import { getFolderIcon, getFolderName } from '@/lib/folder-display';

const STATUS_OPTIONS = ['any', 'todo', 'done'] as const;

interface FilterSheetProps {
  initialFilter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
}

/** Each choice applies at once, to the list behind the sheet. */
export function FilterSheet({ initialFilter, onChange }: FilterSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { closeSheet } = useCurrentSheet();
  const [filter, setFilter] = useState(initialFilter);
  const folders = sortFolders(useLibrary((library) => library.folders)).filter(
    ({ id, category }) =>
      !filter.category || !category || category === filter.category || id === filter.folderId,
  );

  function updateFilter(changes: Partial<LibraryFilter>): void {
    setFilter({ ...filter, ...changes });
    onChange(changes);
  }

  return (
    <>
      <SheetTitle title={t('filter.title')} />
      <Text variant="label">{t('filter.status')}</Text>
      <SegmentedControl
        options={STATUS_OPTIONS.map((value) => ({ value, label: t(`filter.statuses.${value}`) }))}
        value={filter.status ?? 'any'}
        onChange={(status) => updateFilter({ status: status === 'any' ? null : status })}
      />
      <Text variant="label" className="pt-2">
        {t('filter.folder')}
      </Text>
      <View role="radiogroup" className="-mt-1 flex-row flex-wrap gap-x-2">
        <Chip
          role="radio"
          label={t('filter.anyFolder')}
          isSelected={filter.folderId === null}
          onPress={() => updateFilter({ folderId: null })}
        />
        {folders.map((folder) => (
          <Chip
            key={folder.id}
            role="radio"
            icon={getFolderIcon(folder)}
            label={getFolderName(folder)}
            isSelected={filter.folderId === folder.id}
            onPress={() => updateFilter({ folderId: folder.id })}
          />
        ))}
      </View>
      <Button size="large" label={t('filter.showResults')} onPress={closeSheet} />
    </>
  );
}
