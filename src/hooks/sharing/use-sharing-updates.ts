import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useConnections, useRefreshConnections } from '@/hooks/sharing/use-connections';
import { useRefreshInbox } from '@/hooks/sharing/use-inbox';
import { usePushSettings } from '@/hooks/sharing/use-push-settings';
import { useLiveHint } from '@/hooks/sync/use-live-hint';

/** Keeps the inbox, the connections and the push token current. Mount it once per account. */
export function useSharingUpdates(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const refreshInbox = useRefreshInbox();
  const refreshConnections = useRefreshConnections();
  const { isEnabled, setEnabled } = usePushSettings();
  const hasConnections = Boolean(useConnections().data?.length);

  useLiveHint('inbox', refreshInbox);
  useLiveHint('connections', refreshConnections);

  useEffect(
    () =>
      push.onMessage(({ wasOpened }) => {
        void refreshInbox();
        if (wasOpened) navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
      }),
    [navigation, push, refreshInbox],
  );

  // The permission prompt waits for the first connection, before which nothing can arrive.
  // Registration repeats on every start, because the system can replace the token.
  useEffect(() => {
    if (isEnabled && hasConnections) setEnabled(true);
  }, [hasConnections, isEnabled, setEnabled]);
}
