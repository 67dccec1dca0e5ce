import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { SyncStatus } from '@/hooks/sync/use-sync-status';

export type SyncCondition =
  'storageError' | 'rejected' | 'offline' | 'refused' | 'syncing' | 'synced';

export const SYNC_CONDITION_ICONS: Record<SyncCondition, LucideIcon> = {
  storageError: TriangleAlert,
  rejected: CircleAlert,
  offline: CloudOff,
  refused: CloudAlert,
  syncing: RefreshCw,
  synced: CloudCheck,
};

/** Returns the most urgent condition. A rejection can be resolved only while the server answers. */
export function getSyncCondition(status: SyncStatus): SyncCondition {
  if (status.hasStorageError) return 'storageError';
  if (status.isOffline) return 'offline';
  if (status.refusalCode) return 'refused';
  if (status.rejectedCount > 0) return 'rejected';
  return status.pendingCount > 0 ? 'syncing' : 'synced';
}
