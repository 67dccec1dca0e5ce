import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOfflineError } from '@/api/errors';
import type { InboxEntry } from '@/api/inbox';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { EmptyInbox } from '@/components/sharing/empty-inbox';
import { InboxEntryCard } from '@/components/sharing/inbox-entry-card';
import { InboxSkeleton } from '@/components/sharing/inbox-skeleton';
import { LoadError } from '@/components/sharing/load-error';
import { Notice } from '@/components/sharing/notice';
import { Button } from '@/components/ui/button';
import { useDismissEntry } from '@/hooks/sharing/use-dismiss-entry';
import { useInbox, useRefreshInbox } from '@/hooks/sharing/use-inbox';
import { useMarkEntriesRead } from '@/hooks/sharing/use-mark-entries-read';
import { useIsOffline } from '@/hooks/sync/use-sync-status';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { GUTTER } from '@/lib/theme';

export function InboxScreen() {
  const { t } = useTranslation(['sharing', 'common']);
  const {
    data: entries,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
  } = useInbox();
  const isOffline = useIsOffline() || isOfflineError(error);
  const newEntryIds = useMarkEntriesRead(entries);
  const dismissEntry = useDismissEntry();
  const refreshInbox = useRefreshInbox();
  const refreshProps = usePullToRefresh(refreshInbox);
  const listRef = useRef<FlashListRef<InboxEntry>>(null);
  useScrollToTop(listRef);

  function renderPlaceholder(): ReactElement | null {
    if (entries) return hasNextPage ? null : <EmptyInbox />;
    if (error) return <LoadError subject="inbox" error={error} onRetry={refreshInbox} />;
    return <InboxSkeleton cardCount={3} />;
  }

  function renderFooter(): ReactElement | null {
    if (isFetchingNextPage) return <InboxSkeleton cardCount={1} />;
    if (!hasNextPage) return null;
    return (
      <Button variant="outline" label={t('inbox.loadMore')} onPress={() => void fetchNextPage()} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('inbox.title')} />
      {entries && (isOffline || error) && (
        <View className="px-4 pb-3">
          <Notice
            icon={isOffline ? CloudOff : CircleAlert}
            title={isOffline ? t('common:offline') : t('inbox.errorTitle')}
            message={t(isOffline ? 'inbox.staleOfflineMessage' : 'inbox.staleMessage')}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={entries ?? []}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        renderItem={({ item: entry }) => (
          <View className="pb-3">
            <InboxEntryCard
              entry={entry}
              isNew={newEntryIds.has(entry.id)}
              onDismiss={() => dismissEntry(entry)}
            />
          </View>
        )}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
        {...refreshProps}
      />
    </Screen>
  );
}
