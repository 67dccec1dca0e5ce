import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/common/search-field';
import { FilterSheet } from '@/components/library/filter-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useSheets } from '@/contexts/sheet-context';
import type { LibraryFilter } from '@/domain/library-query';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { usePreference } from '@/hooks/use-preference';

interface LibraryToolbarProps {
  filter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
}

export function LibraryToolbar({ filter, onChange }: LibraryToolbarProps) {
  const { t } = useTranslation('library');
  const { showSheet } = useSheets();
  const [view, setView] = usePreference('libraryView');
  const isNarrow = useIsNarrow();
  const isFiltered = filter.status !== null || filter.folderId !== null;

  return (
    <View className="flex-row items-center gap-2 px-4 pt-1.5">
      <SearchField
        className="flex-1"
        label={t('search.label')}
        placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')}
        value={filter.text}
        onChangeText={(text) => onChange({ text })}
      />
      <IconButton
        variant={isFiltered ? 'active' : 'filled'}
        icon={SlidersHorizontal}
        label={t(isFiltered ? 'filter.buttonActive' : 'filter.button')}
        onPress={() => showSheet(<FilterSheet initialFilter={filter} onChange={onChange} />)}
      />
      <IconButton
        variant="filled"
        icon={view === 'list' ? LayoutGrid : List}
        label={t(view === 'list' ? 'view.showGrid' : 'view.showList')}
        onPress={() => setView(view === 'list' ? 'grid' : 'list')}
      />
    </View>
  );
}
