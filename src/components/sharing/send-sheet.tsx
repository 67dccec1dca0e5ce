import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { ConnectionsPlaceholder } from '@/components/sharing/connections-placeholder';
import { SendForm } from '@/components/sharing/send-form';
import { ShareAsTextButton } from '@/components/sharing/share-as-text-button';
import { Text } from '@/components/ui/text';
import type { SendSubject } from '@/domain/send-payload';
import { useConnections } from '@/hooks/sharing/use-connections';
import { useIsOffline } from '@/hooks/sync/use-sync-status';

export function SendSheet({ subject }: { subject: SendSubject }) {
  const { t } = useTranslation('sharing');
  const { data: connections } = useConnections();
  const isOffline = useIsOffline();
  // A message can be drafted offline before the connections have ever loaded.
  const canCompose = connections ? connections.length > 0 : isOffline;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Cover subject={subject} width={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="metadataStrong" className="text-muted-foreground">
            {t('send.heading')}
          </Text>
          <Text role="heading" variant="section" numberOfLines={2}>
            {subject.title}
          </Text>
        </View>
      </View>
      {canCompose ? (
        // The key clears the selection when a connection is removed. The message is a stored draft.
        <SendForm
          key={connections?.map(({ id }) => id).join()}
          subject={subject}
          connections={connections ?? []}
        />
      ) : (
        <>
          <ConnectionsPlaceholder />
          <ShareAsTextButton subject={subject} />
        </>
      )}
    </>
  );
}
