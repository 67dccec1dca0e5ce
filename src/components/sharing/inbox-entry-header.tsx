import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxEntry } from '@/api/inbox';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useGetUserName } from '@/hooks/sharing/use-connections';
import { formatEntryAge } from '@/lib/format-entry-age';

interface InboxEntryHeaderProps {
  entry: InboxEntry;
  isNew: boolean;
}

export function InboxEntryHeader({ entry, isNew }: InboxEntryHeaderProps) {
  const { t } = useTranslation('sharing');
  const getUserName = useGetUserName();
  const { senderId, senderName, kind, payload, sentAt } = entry;
  const name = senderId && senderName && getUserName({ userId: senderId, displayName: senderName });

  return (
    <View className="flex-row items-center gap-2">
      {name ? (
        <Avatar name={name} size={28} />
      ) : (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-secondary">
          <Icon icon={UserX} color="muted-foreground" size={15} />
        </View>
      )}
      <Text variant="metadata" className="flex-1">
        <Text variant="metadataStrong">{name ?? t('deletedUser')}</Text>{' '}
        {kind === 'thanks' ? t('inbox.thanked') : t(`inbox.sent.${payload.category}`)}
      </Text>
      <Text variant="metadata">{formatEntryAge(sentAt)}</Text>
      {isNew && (
        <View
          accessible
          role="img"
          aria-label={t('inbox.new')}
          className="h-2 w-2 rounded-full bg-primary"
        />
      )}
    </View>
  );
}
