import { useTranslation } from 'react-i18next';

import { ErrorText } from '@/components/common/error-text';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import { useIsAppleSignInAvailable, useSignInWithApple } from '@/hooks/sign-in/use-sign-in';

export function AppleOption() {
  const { t } = useTranslation('signIn');
  const { scheme } = useTheme();
  const { Button: AppleButton } = useServices().appleSignIn;
  const isAvailable = useIsAppleSignInAvailable();
  const signIn = useSignInWithApple();

  if (!isAvailable) return null;
  return (
    <>
      <Text variant="metadata" className="text-center">
        {t('or')}
      </Text>
      <AppleButton
        color={scheme === 'dark' ? 'white' : 'black'}
        height={52}
        onPress={() => !signIn.isPending && signIn.mutate()}
      />
      {signIn.isError && <ErrorText>{t('appleFailed')}</ErrorText>}
    </>
  );
}
