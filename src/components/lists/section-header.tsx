import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface SectionHeaderProps {
  title: string;
  actionLabel: string;
  /** Names the action for screen readers, where "New" alone would be ambiguous. */
  actionDescription: string;
  onPress: () => void;
}

export function SectionHeader({
  title,
  actionLabel,
  actionDescription,
  onPress,
}: SectionHeaderProps) {
  return (
    <View className="-mb-2 flex-row items-center justify-between">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      <Button
        variant="link"
        className="justify-end px-0"
        label={actionLabel}
        aria-label={actionDescription}
        onPress={onPress}
      />
    </View>
  );
}
