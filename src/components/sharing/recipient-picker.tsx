import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Connection } from '@/api/connections';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useGetUserName } from '@/hooks/sharing/use-connections';
import type { SendValues } from '@/schemas/sharing';

interface RecipientPickerProps {
  control: Control<SendValues>;
  connections: Connection[];
}

export function RecipientPicker({ control, connections }: RecipientPickerProps) {
  const { t } = useTranslation('sharing');
  const getUserName = useGetUserName();
  const {
    field: { value: recipientIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'recipientIds' });

  function toggleRecipient(userId: string): void {
    const otherIds = recipientIds.filter((recipientId) => recipientId !== userId);
    onChange(recipientIds.includes(userId) ? otherIds : [...otherIds, userId]);
  }

  return (
    <View className="gap-1">
      <Text variant="label">{t('send.recipientsLabel')}</Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {connections.map((connection) => {
          const name = getUserName(connection);
          return (
            <Chip
              key={connection.id}
              role="checkbox"
              label={name}
              leading={<Avatar name={name} />}
              isSelected={recipientIds.includes(connection.userId)}
              onPress={() => toggleRecipient(connection.userId)}
            />
          );
        })}
      </View>
      {error && (
        <Text role="alert" variant="metadata" className="px-1 text-destructive">
          {error.message}
        </Text>
      )}
    </View>
  );
}
