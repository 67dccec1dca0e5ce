import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { FinishedDateSheet } from '@/components/item/finished-date-sheet';
import { VerdictSheet } from '@/components/library/verdict-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useSheets } from '@/contexts/sheet-context';
import { getItemFolderId } from '@/domain/items';
import type { Item } from '@/domain/records';
import { useEditGuard } from '@/hooks/item/use-edit-guard';
import { useItemActions } from '@/hooks/item/use-item-actions';
import { useItemLinks } from '@/hooks/item/use-item-links';
import { useLibrary } from '@/hooks/use-library';
import { CATEGORY_ICONS } from '@/lib/category-icons';
import { getFolderIcon, getFolderName } from '@/lib/folder-display';
import { formatDate } from '@/lib/format';
import { getWebHost } from '@/lib/links';
import { VERDICT_ICONS } from '@/lib/verdict-icons';

/** What the user keeps about an item, one editable row each. */
export function ItemDetails({ item }: { item: Item }) {
  const { t } = useTranslation(['item', 'common']);
  const { showSheet } = useSheets();
  const { chooseFolder, editNote } = useItemActions(item);
  const { openLink } = useItemLinks();
  const guardEdit = useEditGuard(item);
  const folder = useLibrary((library) => library.folders.get(getItemFolderId(library, item)));
  const isDone = item.status === 'done';
  const { link, verdict } = item;

  return (
    <RowGroup>
      {!item.note && (
        <ListRow icon={NotebookPen} title={t('note.add')} onPress={guardEdit(editNote)} />
      )}
      {isDone && (
        <ListRow
          icon={verdict ? VERDICT_ICONS[verdict] : Heart}
          title={t('verdict.label')}
          value={t(verdict ? `common:verdicts.${verdict}` : 'verdict.none')}
          onPress={guardEdit(() => showSheet(<VerdictSheet itemId={item.id} />))}
        />
      )}
      {isDone && (
        <ListRow
          icon={CalendarCheck}
          title={t('finished.label')}
          value={
            item.doneAt ? formatDate(item.doneAt, { dateStyle: 'medium' }) : t('finished.unknown')
          }
          onPress={guardEdit(() => showSheet(<FinishedDateSheet item={item} />))}
        />
      )}
      <ListRow
        icon={folder ? getFolderIcon(folder) : CATEGORY_ICONS[item.category]}
        title={t('folder')}
        value={folder ? getFolderName(folder) : t(`common:categories.${item.category}`)}
        onPress={guardEdit(chooseFolder)}
      />
      {link ? (
        <ListRow
          role="link"
          icon={Link}
          title={t('link')}
          value={getWebHost(link) ?? link}
          onPress={() => openLink(link)}
        />
      ) : null}
    </RowGroup>
  );
}
