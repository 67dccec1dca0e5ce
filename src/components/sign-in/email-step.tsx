import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { AppleOption } from '@/components/sign-in/apple-option';
import { SignOutNotice } from '@/components/sign-in/sign-out-notice';
import { Welcome } from '@/components/sign-in/welcome';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useRequestCode } from '@/hooks/sign-in/use-sign-in';
import { useErrorMessage } from '@/hooks/use-error-message';
import { createEmailSchema } from '@/schemas/sign-in';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(createEmailSchema()),
  });

  function showRequestError(error: unknown): void {
    const isInvalid = getErrorCode(error) === 'invalid_request';
    setError('email', { message: isInvalid ? t('email.invalid') : getErrorMessage(error) });
  }

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email), onError: showRequestError });
  });

  return (
    <ScreenScrollView>
      <View className="grow justify-evenly gap-6 px-3 pt-4">
        <Welcome />
        <View className="gap-3">
          <SignOutNotice />
          <FormField
            control={control}
            name="email"
            label={t('email.label')}
            placeholder={t('email.label')}
            isLabelHidden
            icon={Mail}
            boxClassName="min-h-[52px] rounded-full px-5"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            submitBehavior="submit"
            onSubmitEditing={() => void submitEmail()}
          />
          <Button
            size="large"
            label={t('email.submit')}
            isLoading={requestCode.isPending}
            onPress={() => void submitEmail()}
          />
          <AppleOption />
        </View>
      </View>
    </ScreenScrollView>
  );
}
