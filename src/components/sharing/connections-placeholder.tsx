import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonList } from '@/components/common/skeleton-list';
import { LoadError } from '@/components/sharing/load-error';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { useConnections } from '@/hooks/sharing/use-connections';
import { useShowConnections } from '@/hooks/sharing/use-show-connections';

/** The loading, error and empty states of a sheet that lists the connections. */
export function ConnectionsPlaceholder() {
  const { t } = useTranslation('sharing');
  const { closeSheet } = useCurrentSheet();
  const showConnections = useShowConnections();
  const { data: connections, error, refetch } = useConnections();

  if (!connections && error)
    return <LoadError subject="connections" error={error} onRetry={refetch} />;
  if (!connections) return <SkeletonList rowCount={2} />;
  return (
    <>
      <View className="gap-1 py-2">
        <Text variant="cardTitle">{t('connections.emptyTitle')}</Text>
        <Text className="text-muted-foreground">{t('invite.introMessage')}</Text>
      </View>
      <Button
        size="large"
        icon={UserPlus}
        label={t('invite.action')}
        onPress={() => {
          closeSheet();
          showConnections();
        }}
      />
    </>
  );
}
