import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteCode } from '@/components/sharing/invite-code';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useToast } from '@/contexts/toast-context';
import { formatInviteCode, getInviteLink } from '@/domain/invite-codes';
import { useCreateInvite, useInvite } from '@/hooks/sharing/use-invite';
import { useErrorMessage } from '@/hooks/use-error-message';

export function InviteCard() {
  const { t } = useTranslation(['sharing', 'common']);
  const { sharing } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { data: invite, error, refetch } = useInvite();
  const { mutate: createInvite, isPending: isCreating } = useCreateInvite();

  async function copyCode(code: string): Promise<void> {
    await setStringAsync(code);
    showToast({ message: t('invite.copied') });
  }

  function shareCode(code: string): Promise<void> {
    return sharing.shareText(
      t('invite.shareText', { link: getInviteLink(code), code: formatInviteCode(code) }),
    );
  }

  function renewCode(): void {
    createInvite(undefined, {
      onSuccess: () => showToast({ message: t('invite.renewed') }),
      onError: (renewalError) => showToast({ message: getErrorMessage(renewalError) }),
    });
  }

  return (
    <Card className="gap-3 pt-5">
      <Text variant="label" className="px-8 text-center">
        {t('invite.heading')}
      </Text>
      {!invite && error ? (
        <>
          <Text role="alert" variant="small" className="text-center text-muted-foreground">
            {getErrorMessage(error)}
          </Text>
          <Button
            variant="outline"
            icon={RotateCw}
            label={t('common:actions.retry')}
            onPress={() => void refetch()}
          />
        </>
      ) : (
        <>
          <InviteCode invite={invite} />
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              icon={Copy}
              label={t('invite.copy')}
              className="flex-1"
              disabled={!invite}
              onPress={() => invite && void copyCode(invite.code)}
            />
            <Button
              icon={Share}
              label={t('invite.share')}
              className="flex-1"
              disabled={!invite}
              onPress={() => invite && void shareCode(invite.code)}
            />
          </View>
          <IconButton
            variant="plain"
            icon={RotateCw}
            label={t('invite.renew')}
            className="absolute right-1 top-1.5"
            disabled={!invite || isCreating}
            onPress={renewCode}
          />
        </>
      )}
    </Card>
  );
}
