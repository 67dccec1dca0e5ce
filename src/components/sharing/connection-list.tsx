import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Connection } from '@/api/connections';
import { SkeletonList } from '@/components/common/skeleton-list';
import { ConnectionRow } from '@/components/sharing/connection-row';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

/** `connections` is undefined while loading. */
export function ConnectionList({ connections }: { connections: Connection[] | undefined }) {
  const { t } = useTranslation('sharing');
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="label" className="px-1">
        {t('connections.heading')}
      </Text>
      {!connections && <SkeletonList rowCount={2} />}
      {connections?.length === 0 && (
        <Card>
          <Text variant="small" className="text-muted-foreground">
            {t('connections.empty')}
          </Text>
        </Card>
      )}
      {connections && connections.length > 0 && (
        <RowGroup>
          {connections.map((connection) => (
            <ConnectionRow key={connection.id} connection={connection} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
