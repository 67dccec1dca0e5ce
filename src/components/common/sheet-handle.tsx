import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

/** The bar that a sheet is dragged by. It is also the close button for screen readers. */
export function SheetHandle({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('actions.close')}
      onPress={onClose}
      className="self-center px-5 py-2.5 active:opacity-60"
    >
      <View className="h-1 w-10 rounded-full bg-primary" />
    </Pressable>
  );
}
