import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';

interface ErrorStateProps {
  title: string;
  message: string;
  isOffline?: boolean;
  onRetry: () => void;
}

export function ErrorState({ title, message, isOffline = false, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={isOffline ? CloudOff : CircleAlert} title={title} message={message}>
      <Button variant="outline" icon={RotateCw} label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
