import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { useCurrentSheet } from '@/contexts/sheet-context';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Marks the action as destructive. The two button colors are close, so it also needs an icon. */
  destructiveIcon?: LucideIcon;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructiveIcon,
  onConfirm,
}: ConfirmOptions & { onConfirm: () => void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  function confirmAction(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <>
      <SheetTitle title={title} message={message} />
      <View className="gap-1 pt-2">
        <Button
          size="large"
          variant={destructiveIcon ? 'destructive' : 'primary'}
          icon={destructiveIcon}
          label={confirmLabel}
          onPress={confirmAction}
        />
        <Button variant="quiet" label={cancelLabel ?? t('actions.cancel')} onPress={closeSheet} />
      </View>
    </>
  );
}
