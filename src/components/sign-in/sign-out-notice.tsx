import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSession } from '@/contexts/session-context';

/** Says why the previous session ended, unless the user signed out. */
export function SignOutNotice() {
  const { t } = useTranslation('signIn');
  const { signOutReason } = useSession();
  if (!signOutReason) return null;
  return (
    <View role="alert" className="flex-row items-center gap-3 rounded-2xl bg-primary-soft p-3.5">
      <Icon icon={Info} color="primary" />
      <Text variant="small" className="flex-1">
        {t(`signedOut.${signOutReason}`)}
      </Text>
    </View>
  );
}
