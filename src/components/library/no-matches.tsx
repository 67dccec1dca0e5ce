import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import type { LibraryFilter } from '@/domain/library-query';
import { CATEGORY_ICONS } from '@/lib/category-icons';

interface NoMatchesProps {
  filter: LibraryFilter;
  onClear: () => void;
  onAdd: () => void;
}

/** Shown when the library has items but `filter` lists none of them. */
export function NoMatches({
  filter: { category, folderId, status, text },
  onClear,
  onAdd,
}: NoMatchesProps) {
  const { t } = useTranslation(['library', 'common']);
  const hasText = text.trim() !== '';

  if (category && !folderId && !status && !hasText) {
    return (
      <EmptyState
        icon={CATEGORY_ICONS[category]}
        title={t(`emptyCategory.${category}`)}
        message={t('emptyCategory.message')}
      >
        <Button icon={Plus} label={t('common:actions.add')} onPress={onAdd} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={SearchX} title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button variant="outline" label={t('noMatches.clear')} onPress={onClear} />
      {hasText && <Button icon={Plus} label={t('noMatches.add')} onPress={onAdd} />}
    </EmptyState>
  );
}
