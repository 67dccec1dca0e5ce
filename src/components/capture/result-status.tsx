import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A ResultCard indicator for a result that the user already has. */
export function ResultStatus({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-1 px-1.5">
      <Icon icon={Check} color="success" size={16} />
      <Text variant="metadataStrong" maxFontSizeMultiplier={1.4} className="text-success">
        {label}
      </Text>
    </View>
  );
}
