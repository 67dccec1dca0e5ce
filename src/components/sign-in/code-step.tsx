import { getStringAsync } from 'expo-clipboard';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, isOfflineError } from '@/api/errors';
import { ErrorText } from '@/components/common/error-text';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { CodeInput } from '@/components/sign-in/code-input';
import { ResendButton } from '@/components/sign-in/resend-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useSignInWithCode } from '@/hooks/sign-in/use-sign-in';
import { useBackButton } from '@/hooks/use-back-button';
import { useErrorMessage } from '@/hooks/use-error-message';
import { CODE_LENGTH, findCode } from '@/schemas/sign-in';

const UNUSABLE_CODE_ERRORS = ['code_expired', 'too_many_attempts'];

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useSignInWithCode(email);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [wasResent, setWasResent] = useState(false);

  useBackButton(onBack, true);

  function handleSignInError(error: unknown): void {
    setErrorMessage(getErrorMessage(error));
    if (!isOfflineError(error)) setCode('');
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) setErrorMessage(t('code.incomplete'));
    else if (!signIn.isPending) signIn.mutate(submittedCode, { onError: handleSignInError });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findCode(await getStringAsync());
    if (pastedCode) changeCode(pastedCode);
    else setErrorMessage(t('code.nothingToPaste'));
  }

  function handleResent(): void {
    signIn.reset();
    changeCode('');
    setWasResent(true);
  }

  return (
    <ScreenScrollView>
      <View className="pt-2">
        <IconButton icon={ChevronLeft} label={t('code.changeEmail')} onPress={onBack} />
      </View>
      <View className="gap-5 px-3">
        <View className="gap-1.5">
          <Text role="heading" variant="title" className="text-center">
            {t('code.title')}
          </Text>
          <Text aria-live="polite" className="text-center text-muted-foreground">
            {t(wasResent ? 'code.resentTo' : 'code.sentTo')}
            {'\n'}
            <Text variant="bodyStrong">{email}</Text>
          </Text>
        </View>
        <View className="gap-3">
          <CodeInput
            value={code}
            hasError={errorMessage !== null}
            onChange={changeCode}
            onSubmit={() => submitCode(code)}
          />
          {errorMessage ? (
            <ErrorText>{errorMessage}</ErrorText>
          ) : (
            <Text variant="small" className="text-center text-muted-foreground">
              {t('code.hint')}
            </Text>
          )}
        </View>
        <View className="gap-2">
          <Button
            size="large"
            label={t('code.submit')}
            isLoading={signIn.isPending}
            onPress={() => submitCode(code)}
          />
          <Button
            variant="outline"
            icon={ClipboardPaste}
            label={t('code.paste')}
            onPress={() => void pasteCode()}
          />
          <ResendButton
            email={email}
            isDelaySkipped={UNUSABLE_CODE_ERRORS.includes(getErrorCode(signIn.error))}
            onSent={handleResent}
            onError={(error) => setErrorMessage(getErrorMessage(error))}
          />
        </View>
      </View>
    </ScreenScrollView>
  );
}
