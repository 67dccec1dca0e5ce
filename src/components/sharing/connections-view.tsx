import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { ConnectionList } from '@/components/sharing/connection-list';
import { InviteCard } from '@/components/sharing/invite-card';
import { InviteIntroCard } from '@/components/sharing/invite-intro-card';
import { LoadError } from '@/components/sharing/load-error';
import { Notice } from '@/components/sharing/notice';
import { RedeemForm } from '@/components/sharing/redeem-form';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useUser } from '@/contexts/session-context';
import { useConnections, useRefreshConnections } from '@/hooks/sharing/use-connections';
import { useIsOffline } from '@/hooks/sync/use-sync-status';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

interface ConnectionsViewProps {
  /** The code of the invite link that opened the app. */
  linkCode: string | undefined;
  onConnected: () => void;
}

export function ConnectionsView({ linkCode, onConnected }: ConnectionsViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { displayName } = useUser();
  const isOffline = useIsOffline();
  const { data: connections, error } = useConnections();
  const refreshConnections = useRefreshConnections();
  const refreshProps = usePullToRefresh(refreshConnections);

  if (!connections && error) {
    return (
      <ScreenScrollView>
        <LoadError subject="connections" error={error} onRetry={refreshConnections} />
      </ScreenScrollView>
    );
  }

  // Someone who followed a link came to connect, so their own invite moves to the end.
  const ownInvite = displayName ? <InviteCard /> : <InviteIntroCard />;
  return (
    <ScreenScrollView {...refreshProps}>
      {isOffline && (
        <Notice
          icon={CloudOff}
          title={t('common:offline')}
          message={t('connections.offlineMessage')}
        />
      )}
      {!linkCode && ownInvite}
      <RedeemForm key={linkCode} initialCode={linkCode} onConnected={onConnected} />
      <ConnectionList connections={connections} />
      {linkCode ? ownInvite : null}
      <View className="flex-row items-center justify-center gap-2">
        <Icon icon={Lock} color="muted-foreground" size={14} />
        <Text variant="metadata" className="shrink">
          {t('connections.privacy')}
        </Text>
      </View>
    </ScreenScrollView>
  );
}
