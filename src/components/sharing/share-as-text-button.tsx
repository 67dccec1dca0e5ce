import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import type { SendSubject } from '@/domain/send-payload';
import { formatShareText } from '@/domain/share-text';

interface ShareAsTextButtonProps {
  subject: SendSubject;
  message?: string;
}

export function ShareAsTextButton({ subject, message }: ShareAsTextButtonProps) {
  const { t } = useTranslation('sharing');
  const { sharing } = useServices();
  const text = [message, formatShareText(subject)].filter(Boolean).join('\n\n');
  return (
    <Button
      variant="quiet"
      icon={Share}
      label={t('send.shareAsText')}
      onPress={() => void sharing.shareText(text)}
    />
  );
}
