import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/common/screen-header';
import { SuggestionSheet } from '@/components/library/suggestion-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useSheets } from '@/contexts/sheet-context';
import { useGetLibrary } from '@/hooks/use-library';

interface LibraryHeaderProps {
  listedIds: readonly string[];
  hasItems: boolean;
  onStartSelection: () => void;
}

export function LibraryHeader({ listedIds, hasItems, onStartSelection }: LibraryHeaderProps) {
  const { t } = useTranslation(['library', 'common']);
  const { showSheet } = useSheets();
  const getLibrary = useGetLibrary();

  function suggestItem(): void {
    const { items } = getLibrary();
    const candidates = listedIds
      .flatMap((itemId) => items.get(itemId) ?? [])
      .filter((item) => item.status === 'todo');
    showSheet(<SuggestionSheet candidates={candidates} />);
  }

  return (
    <ScreenHeader
      title={t('common:tabs.Library')}
      left={
        hasItems && (
          <IconButton icon={ListChecks} label={t('selection.start')} onPress={onStartSelection} />
        )
      }
      right={
        hasItems && (
          <IconButton icon={Shuffle} label={t('suggestion.button')} onPress={suggestItem} />
        )
      }
    />
  );
}
