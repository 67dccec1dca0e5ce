import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRequestCode } from '@/hooks/sign-in/use-sign-in';
import { useCountdown } from '@/hooks/use-countdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  /** Enables the button during the delay, for when the current code can no longer be used. */
  isDelaySkipped: boolean;
  onSent: () => void;
  onError: (error: unknown) => void;
}

export function ResendButton({ email, isDelaySkipped, onSent, onError }: ResendButtonProps) {
  const { t } = useTranslation('signIn');
  const requestCode = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0 && !isDelaySkipped;

  function handleSuccess(): void {
    restartCountdown();
    onSent();
  }

  return (
    <Button
      variant={isWaiting ? 'quiet' : 'link'}
      label={isWaiting ? t('code.resendIn', { count: remainingSeconds }) : t('code.resend')}
      disabled={isWaiting}
      className="opacity-100"
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSuccess, onError })}
    />
  );
}
