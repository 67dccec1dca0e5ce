import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DashedAction } from '@/components/capture/dashed-action';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToast } from '@/contexts/toast-context';
import { cn } from '@/lib/cn';

interface CaptureIntroProps {
  isPlace: boolean;
  onPaste: (text: string) => void;
}

/** Quick Add before any input. It is short enough to stay above the keyboard. */
export function CaptureIntro({ isPlace, onPaste }: CaptureIntroProps) {
  const { t } = useTranslation('capture', { keyPrefix: 'intro' });
  const { showToast } = useToast();
  const exampleParts = [
    { text: t(isPlace ? 'placeExampleTitle' : 'exampleTitle'), caption: t('titleCaption') },
    { text: t('examplePerson'), caption: t('personCaption'), isHighlighted: true },
    { text: t(isPlace ? 'placeExampleReason' : 'exampleReason'), caption: t('reasonCaption') },
  ];

  async function pasteClipboard(): Promise<void> {
    // The promise rejects when the user denies access to the clipboard.
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) onPaste(text);
    else showToast({ message: t('emptyClipboard') });
  }

  return (
    <>
      <Card className="items-center gap-3">
        <Text role="heading" variant="section" className="text-center">
          {t('title')}
        </Text>
        <View
          accessible
          className="flex-row flex-wrap justify-center gap-1.5 self-stretch rounded-2xl bg-background p-3"
        >
          {exampleParts.map(({ text, caption, isHighlighted }) => (
            <View key={caption} className="items-center gap-1">
              <Text variant="cardTitle" className={isHighlighted ? 'text-primary' : 'font-body'}>
                {text}
              </Text>
              <View
                className={cn(
                  'h-1.5 self-stretch rounded-b-md border border-t-0',
                  isHighlighted ? 'border-primary' : 'border-control-outline',
                )}
              />
              <Text variant="label" className={cn(isHighlighted && 'text-primary')}>
                {caption}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="small" className="text-center text-muted-foreground">
          {t('message')}
        </Text>
      </Card>
      <DashedAction
        icon={ClipboardPaste}
        title={t('paste')}
        hint={t('pasteHint')}
        onPress={() => void pasteClipboard()}
      />
    </>
  );
}
