import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DisplayNameSheet } from '@/components/sharing/display-name-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useUser } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';

export function ProfileRow() {
  const { t } = useTranslation('settings');
  const { showSheet } = useSheets();
  const { displayName, email } = useUser();
  const title = displayName ?? t('profile.addName');
  const subtitle = email ?? t('profile.appleAccount');

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      accessibilityHint={t('profile.editName')}
      onPress={() => showSheet(<DisplayNameSheet />)}
      className="flex-row items-center gap-3 py-3.5 active:opacity-60"
    >
      <Avatar name={displayName ?? subtitle} size={52} />
      <View className="flex-1">
        <Text variant="section" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="metadata" numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </Text>
      </View>
      <Icon icon={Pencil} color="muted-foreground" size={18} />
    </Pressable>
  );
}
