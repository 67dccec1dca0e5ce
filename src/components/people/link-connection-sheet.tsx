import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/option-sheet';
import { ConnectionsPlaceholder } from '@/components/sharing/connections-placeholder';
import { Avatar } from '@/components/ui/avatar';
import { findLinkedPerson } from '@/domain/person-edits';
import type { Person } from '@/domain/records';
import { useLinkPerson } from '@/hooks/people/use-link-person';
import { useConnections } from '@/hooks/sharing/use-connections';
import { useLibrary } from '@/hooks/use-library';

export function LinkConnectionSheet({ person }: { person: Person }) {
  const { t } = useTranslation('people');
  const { data: connections = [] } = useConnections();
  const people = useLibrary((library) => library.people);
  const linkPerson = useLinkPerson();

  if (connections.length === 0) return <ConnectionsPlaceholder />;

  const options = connections.map(({ userId, displayName }) => {
    const linkedPerson = findLinkedPerson(people, userId);
    return {
      value: userId,
      label: displayName,
      description: linkedPerson && t('link.linkedTo', { name: linkedPerson.name }),
      leading: <Avatar name={displayName} size={36} />,
    };
  });
  return (
    <OptionSheet
      title={t('link.title', { name: person.name })}
      message={t('link.message')}
      options={options}
      onSelect={(userId) => linkPerson(person, userId)}
    />
  );
}
