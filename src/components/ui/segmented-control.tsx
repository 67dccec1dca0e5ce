import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { useSlideStyle } from '@/hooks/use-slide-style';
import { cn } from '@/lib/cn';
import { SHADOWS } from '@/lib/theme';

const THUMB_INSET = 4;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const segmentWidth = width / options.length;
  const slideStyle = useSlideStyle(
    options.findIndex((option) => option.value === value) * segmentWidth,
  );

  return (
    <View
      role="tablist"
      className="flex-row rounded-full bg-secondary"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Animated.View
          style={[
            styles.thumb,
            { width: segmentWidth - 2 * THUMB_INSET, backgroundColor: colors.card },
            slideStyle,
          ]}
        />
      )}
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 flex-1 items-center justify-center px-2 py-2 active:opacity-60"
        >
          <Text
            variant="metadataStrong"
            maxFontSizeMultiplier={1.3}
            className={cn('text-center', option.value !== value && 'text-muted-foreground')}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: 999,
    boxShadow: SHADOWS.subtle,
  },
});
