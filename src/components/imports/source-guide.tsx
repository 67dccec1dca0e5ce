import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { SourceHelpSheet } from '@/components/imports/source-help-sheet';
import { SettingsSection } from '@/components/settings/settings-section';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useSheets } from '@/contexts/sheet-context';
import { CATEGORY_ICONS } from '@/lib/category-icons';

const GROUPS = [
  {
    name: 'books',
    icon: CATEGORY_ICONS.book,
    sources: ['goodreads', 'storygraph', 'librarything'],
  },
  {
    name: 'screen',
    icon: CATEGORY_ICONS.movie,
    sources: ['letterboxd', 'imdb', 'trakt', 'netflix'],
  },
  { name: 'audio', icon: CATEGORY_ICONS.music, sources: ['spotify', 'opml'] },
  { name: 'places', icon: CATEGORY_ICONS.place, sources: ['googleMaps'] },
  { name: 'own', icon: FileSpreadsheet, sources: ['csv', 'notion', 'keep', 'sayso'] },
] as const;

/** Lists the supported services, and explains how to get a file out of each. */
export function SourceGuide() {
  const { t } = useTranslation('imports');
  const { showSheet } = useSheets();
  return (
    <SettingsSection title={t('guide.title')}>
      <RowGroup>
        {GROUPS.map(({ name, icon, sources }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`guide.groups.${name}`)}
            subtitle={sources.map((source) => t(`sources.${source}`)).join(', ')}
            onPress={() => showSheet(<SourceHelpSheet sources={sources} />)}
          />
        ))}
      </RowGroup>
    </SettingsSection>
  );
}
