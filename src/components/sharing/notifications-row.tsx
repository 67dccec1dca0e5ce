import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Linking, Switch, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/contexts/theme-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { usePushSettings } from '@/hooks/use-push-settings';
import { THEME_COLORS } from '@/lib/theme';

export function NotificationsRow() {
  const { t } = useTranslation('sharing');
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { isActive, registrationStatus, error, setEnabled } = usePushSettings();
  const title = t('notifications.title');
  return (
    <View>
      <ListRow
        icon={Bell}
        title={title}
        subtitle={
          error ? getErrorMessage(error) : t(`notifications.${registrationStatus ?? 'granted'}`)
        }
        trailing={
          <Switch
            // Switch ignores `aria-label`.
            accessibilityLabel={title}
            value={isActive}
            onValueChange={(isEnabled) => setEnabled(isEnabled)}
            thumbColor={THEME_COLORS.light.card}
            trackColor={{ false: colors['control-outline'], true: colors.primary }}
            ios_backgroundColor={colors['control-outline']}
          />
        }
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
