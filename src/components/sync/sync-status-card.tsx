import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSyncCondition, SYNC_CONDITION_ICONS } from '@/components/sync/sync-condition';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useErrorMessage } from '@/hooks/use-error-message';

export function SyncStatusCard({ onSync }: { onSync: () => Promise<void> }) {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const status = useSyncStatus();
  const [isSyncing, setIsSyncing] = useState(false);
  const condition = getSyncCondition(status);

  function startSync(): void {
    setIsSyncing(true);
    void onSync().finally(() => setIsSyncing(false));
  }

  return (
    <Card className="items-center gap-4 py-5">
      <IconTile icon={SYNC_CONDITION_ICONS[condition]} size={56} />
      <View aria-live="polite" className="max-w-[320px] gap-1">
        <Text role="heading" variant="section" className="text-center">
          {t(`state.${condition}`, { count: status.rejectedCount })}
        </Text>
        {status.pendingCount > 0 && condition !== 'syncing' && (
          <Text variant="smallStrong" className="text-center">
            {t('banner.waiting', { count: status.pendingCount })}
          </Text>
        )}
        <Text variant="small" className="text-center text-muted-foreground">
          {t(`explanation.${condition}`, { reason: getErrorMessage(status.refusalCode) })}
        </Text>
      </View>
      <Button
        className="self-stretch"
        variant={condition === 'synced' ? 'outline' : 'primary'}
        label={t(status.rejectedCount > 0 ? 'retryAll' : 'syncNow')}
        isLoading={isSyncing}
        onPress={startSync}
      />
    </Card>
  );
}
