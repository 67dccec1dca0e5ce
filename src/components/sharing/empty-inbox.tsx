import Inbox from 'lucide-react-native/icons/inbox';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { useShowConnections } from '@/hooks/sharing/use-show-connections';

export function EmptyInbox() {
  const { t } = useTranslation('sharing');
  const showConnections = useShowConnections();
  return (
    <EmptyState icon={Inbox} title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')}>
      <Button icon={UserPlus} label={t('invite.action')} onPress={showConnections} />
    </EmptyState>
  );
}
