import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SwitchTrack } from '@/components/ui/switch-track';
import { usePushSettings } from '@/hooks/sharing/use-push-settings';
import { useErrorMessage } from '@/hooks/use-error-message';

export function NotificationsRow() {
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  const { isActive, registrationStatus, error, setEnabled } = usePushSettings();
  return (
    <View>
      <ListRow
        role="switch"
        aria-checked={isActive}
        icon={Bell}
        title={t('notifications.title')}
        subtitle={
          error ? getErrorMessage(error) : t(`notifications.${registrationStatus ?? 'granted'}`)
        }
        trailing={<SwitchTrack isOn={isActive} />}
        onPress={() => setEnabled(!isActive)}
      />
      {registrationStatus === 'denied' && (
        <Button
          variant="link"
          className="ml-11 self-start"
          label={t('notifications.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  );
}
