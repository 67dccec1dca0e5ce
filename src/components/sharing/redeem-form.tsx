import { zodResolver } from '@hookform/resolvers/zod';
import Ticket from 'lucide-react-native/icons/ticket';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DisplayNameSheet } from '@/components/sharing/display-name-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useUser } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { extractInviteCode } from '@/domain/invite-codes';
import { useRedeemInvite } from '@/hooks/sharing/use-connections';
import { useErrorMessage } from '@/hooks/use-error-message';
import { createRedeemSchema } from '@/schemas/sharing';

interface RedeemFormProps {
  /** From an invite link. It is only filled in: connecting always takes a press. */
  initialCode?: string;
  onConnected: () => void;
}

export function RedeemForm({ initialCode = '', onConnected }: RedeemFormProps) {
  const { t } = useTranslation('sharing');
  const { displayName } = useUser();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate: redeemInvite, isPending } = useRedeemInvite();
  const { control, handleSubmit, setError, reset } = useForm({
    defaultValues: { code: initialCode },
    resolver: zodResolver(createRedeemSchema()),
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  function redeemCode(code: string): void {
    redeemInvite(code, {
      onSuccess: (connection) => {
        Keyboard.dismiss();
        reset({ code: '' });
        showToast({ message: t('redeem.done', { name: connection.displayName }) });
        onConnected();
      },
      onError: (cause) => setError('code', { message: getErrorMessage(cause) }),
    });
  }

  const submitCode = handleSubmit(({ code }) => {
    if (displayName) redeemCode(code);
    else showSheet(<DisplayNameSheet onSaved={() => redeemCode(code)} />);
  });

  return (
    <View className="gap-2">
      {initialCode !== '' && (
        <Text variant="label" className="px-1 pt-2">
          {t('redeem.invited')}
        </Text>
      )}
      <View className="flex-row gap-2">
        <TextField
          isLabelHidden
          icon={Ticket}
          label={t('redeem.label')}
          placeholder={t('redeem.placeholder')}
          className="flex-1"
          boxClassName={error && 'border-destructive'}
          value={value}
          onChangeText={(text) => onChange(extractInviteCode(text))}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submitCode()}
        />
        <Button
          variant={value ? 'primary' : 'outline'}
          label={t('redeem.submit')}
          isLoading={isPending}
          onPress={() => void submitCode()}
        />
      </View>
      {error && (
        <Text role="alert" variant="metadata" className="px-1 text-destructive">
          {error.message}
        </Text>
      )}
    </View>
  );
}
