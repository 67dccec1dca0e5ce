import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/api/connections';
import { Notice } from '@/components/sharing/notice';
import { RecipientPicker } from '@/components/sharing/recipient-picker';
import { ShareAsTextButton } from '@/components/sharing/share-as-text-button';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { countCodePoints, LIMITS } from '@/domain/limits';
import type { SendSubject } from '@/domain/send-payload';
import { useSendForm } from '@/hooks/sharing/use-send-form';
import { useIsOffline } from '@/hooks/sync/use-sync-status';

interface SendFormProps {
  subject: SendSubject;
  connections: Connection[];
}

export function SendForm({ subject, connections }: SendFormProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { closeSheet } = useCurrentSheet();
  const isOffline = useIsOffline();
  const { form, submitForm, getNames } = useSendForm(subject, connections, closeSheet);
  const { control, formState } = form;
  const [recipientIds, message] = useWatch({ control, name: ['recipientIds', 'message'] });
  const errorMessage = formState.errors.root?.message;

  return (
    <>
      {connections.length > 0 && <RecipientPicker control={control} connections={connections} />}
      <FormField
        control={control}
        name="message"
        multiline
        label={t('send.messageLabel')}
        placeholder={t('send.messagePlaceholder')}
        hint={t('common:characterCount', {
          count: countCodePoints(message.trim()),
          limit: LIMITS.message,
        })}
      />
      {isOffline && (
        <Notice icon={CloudOff} title={t('common:offline')} message={t('send.offlineMessage')} />
      )}
      {!isOffline && errorMessage && <Notice icon={CircleAlert} message={errorMessage} />}
      <Button
        size="large"
        icon={Send}
        label={t('send.submit', { count: recipientIds.length, name: getNames(recipientIds) })}
        disabled={isOffline}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <ShareAsTextButton subject={subject} message={message.trim()} />
    </>
  );
}
