import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '@/components/common/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/contexts/session-context';
import { useSyncBeforeSignOut } from '@/hooks/sync/use-sync-status';
import { useConfirm } from '@/hooks/use-confirm';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const confirm = useConfirm();
  const syncBeforeSignOut = useSyncBeforeSignOut();
  const [isSyncing, setIsSyncing] = useState(false);

  function getConfirmOptions(unsyncedCount: number): ConfirmOptions {
    if (unsyncedCount === 0) {
      return {
        title: t('signOut.confirmTitle'),
        message: t('signOut.confirmMessage'),
        confirmLabel: t('signOut.title'),
      };
    }
    return {
      title: t('signOut.unsyncedTitle', { count: unsyncedCount }),
      message: t('signOut.unsyncedMessage', { count: unsyncedCount }),
      confirmLabel: t('signOut.unsyncedConfirm'),
      cancelLabel: t('signOut.stay'),
      destructiveIcon: LogOut,
    };
  }

  async function confirmSignOut(): Promise<void> {
    setIsSyncing(true);
    const unsyncedCount = await syncBeforeSignOut();
    setIsSyncing(false);
    if (await confirm(getConfirmOptions(unsyncedCount))) await signOut();
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('signOut.title')}
      subtitle={isSyncing ? t('signOut.syncing') : undefined}
      disabled={isSyncing}
      trailing={null}
      onPress={() => void confirmSignOut()}
    />
  );
}
