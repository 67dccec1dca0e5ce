import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link2 from 'lucide-react-native/icons/link-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/api/connections';
import { ActionSheet } from '@/components/common/action-sheet';
import { PersonOptionSheet } from '@/components/people/person-option-sheet';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { findLinkedPerson } from '@/domain/person-edits';
import { useLinkPerson } from '@/hooks/people/use-link-person';
import { useDeleteConnection } from '@/hooks/sharing/use-connections';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLibrary } from '@/hooks/use-library';

/** Returns a function that opens the menu of `connection`, which the user knows as `name`. */
export function useConnectionMenu(connection: Connection, name: string): () => void {
  const { t } = useTranslation(['sharing', 'people']);
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const linkPerson = useLinkPerson();
  const { mutateAsync: deleteConnection } = useDeleteConnection();
  const people = useLibrary((library) => library.people);
  const linkedPerson = findLinkedPerson(people, connection.userId);

  function showLinkSheet(): void {
    showSheet(
      <PersonOptionSheet
        title={t('connections.linkTitle', { name: connection.displayName })}
        message={t('people:link.message')}
        selectedPersonId={linkedPerson?.id}
        onSelect={(person) => linkPerson(person, connection.userId)}
      />,
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('connections.removeTitle', { name }),
      message: t('connections.removeMessage'),
      confirmLabel: t('connections.removeConfirm'),
      destructiveIcon: UserMinus,
    });
    if (!isConfirmed) return;
    const message = await deleteConnection(connection.id).then(
      () => t('connections.removed', { name }),
      getErrorMessage,
    );
    showToast({ message });
  }

  return () =>
    showSheet(
      <ActionSheet
        title={name}
        actions={[
          linkedPerson !== undefined && {
            label: t('connections.showPicks'),
            icon: LibraryBig,
            onPress: () => navigation.navigate('Person', { personId: linkedPerson.id }),
          },
          people.size > 0 && {
            label: t(linkedPerson ? 'connections.relink' : 'connections.link'),
            icon: Link2,
            onPress: showLinkSheet,
          },
          {
            label: t('connections.remove'),
            icon: UserMinus,
            isDestructive: true,
            onPress: () => void confirmRemoval(),
          },
        ]}
      />,
    );
}
