import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisplayNameSheet } from '@/components/sharing/display-name-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useSheets } from '@/contexts/sheet-context';

/** Replaces InviteCard until the user has a display name, which an invite requires. */
export function InviteIntroCard() {
  const { t } = useTranslation('sharing');
  const { showSheet } = useSheets();
  return (
    <Card className="gap-4 pt-5">
      <View className="gap-1">
        <Text role="heading" variant="section" className="text-center">
          {t('invite.introTitle')}
        </Text>
        <Text variant="small" className="text-center text-muted-foreground">
          {t('invite.introMessage')}
        </Text>
      </View>
      <Button
        variant="soft"
        icon={Ticket}
        label={t('invite.create')}
        onPress={() => showSheet(<DisplayNameSheet />)}
      />
    </Card>
  );
}
