import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/api/connections';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useConnectionMenu } from '@/hooks/sharing/use-connection-menu';
import { useGetUserName } from '@/hooks/sharing/use-connections';
import { formatDate, joinMetadata } from '@/lib/format';

export function ConnectionRow({ connection }: { connection: Connection }) {
  const { t } = useTranslation('sharing');
  const name = useGetUserName()(connection);
  const showMenu = useConnectionMenu(connection, name);
  const date = formatDate(connection.createdAt, { month: 'long', year: 'numeric' });
  return (
    <ListRow
      className="py-2.5"
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={joinMetadata([
        name !== connection.displayName && connection.displayName,
        t('connections.since', { date }),
      ])}
      trailing={
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('connections.menu', { name })}
          className="-mr-2"
          onPress={showMenu}
        />
      }
    />
  );
}
