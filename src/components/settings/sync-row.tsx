import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';

export function SyncRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { isOffline, refusalCode, pendingCount, rejectedCount } = useSyncStatus();

  function describeStatus(): string {
    if (rejectedCount > 0) return t('sync.rejected', { count: rejectedCount });
    if (pendingCount > 0) return t('sync.pending', { count: pendingCount });
    if (isOffline) return t('sync.offline');
    return t(refusalCode ? 'sync.failing' : 'sync.upToDate');
  }

  return (
    <ListRow
      icon={RefreshCw}
      title={t('sync.title')}
      subtitle={describeStatus()}
      onPress={() => navigation.navigate('SyncProblems')}
    />
  );
}
