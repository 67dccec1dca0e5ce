import { StackActions, useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/action-sheet';
import { NameSheet } from '@/components/common/name-sheet';
import { LinkConnectionSheet } from '@/components/people/link-connection-sheet';
import { PersonOptionSheet } from '@/components/people/person-option-sheet';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { isItemLocked } from '@/domain/entitlements';
import { LIMITS } from '@/domain/limits';
import { findPersonByName } from '@/domain/people';
import { deletePerson, mergePeople, renamePerson, unlinkPerson } from '@/domain/person-edits';
import type { PersonPicks } from '@/domain/person-picks';
import type { Person } from '@/domain/records';
import { useIsConnected } from '@/hooks/sharing/use-connections';
import { useConfirm } from '@/hooks/use-confirm';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

/** Returns a function that opens the Person screen's menu: rename, link, merge and delete. */
export function usePersonMenu({ person, items }: PersonPicks): () => void {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const applyUndoableEdits = useUndoableEdits();
  const isPremium = useIsPremium();
  const isConnected = useIsConnected(person);
  const { id, name } = person;

  function saveName(newName: string): string | void {
    const namesake = findPersonByName(getLibrary(), newName);
    if (namesake && namesake.id !== id) return t('nameTakenOnRename', { name: namesake.name });
    applyEdits([renamePerson(id, newName)]);
  }

  function showRenameSheet(): void {
    showSheet(
      <NameSheet
        title={t('rename.title', { name })}
        label={t('nameLabel')}
        initialName={name}
        maxLength={LIMITS.personName}
        onSubmit={saveName}
      />,
    );
  }

  function mergeInto(target: Person): void {
    navigation.dispatch(StackActions.replace('Person', { personId: target.id }));
    applyUndoableEdits(
      mergePeople(getLibrary(), person, target),
      t('merge.done', { source: name, target: target.name }),
    );
  }

  function showMergeSheet(): void {
    // The server would reject the edit of a locked item, which would then lose its recommender.
    if (items.some((item) => isItemLocked(item, isPremium))) {
      return showToast({ message: t('merge.locked', { name }) });
    }
    showSheet(
      <PersonOptionSheet
        title={t('merge.title', { name })}
        message={t('merge.message')}
        excludedPersonId={id}
        onSelect={mergeInto}
      />,
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructiveIcon: Trash2,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    applyUndoableEdits([deletePerson(id)], t('delete.done', { name }));
  }

  return () =>
    showSheet(
      <ActionSheet
        title={name}
        actions={[
          { label: t('common:actions.rename'), icon: Pencil, onPress: showRenameSheet },
          isConnected
            ? {
                label: t('link.unlinkAction'),
                icon: Link2Off,
                onPress: () => applyUndoableEdits([unlinkPerson(id)], t('link.unlinked', { name })),
              }
            : {
                label: t('link.action'),
                icon: Link2,
                onPress: () => showSheet(<LinkConnectionSheet person={person} />),
              },
          getLibrary().people.size > 1 && {
            label: t('merge.action'),
            icon: Merge,
            onPress: showMergeSheet,
          },
          {
            label: t('delete.action'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />,
    );
}
