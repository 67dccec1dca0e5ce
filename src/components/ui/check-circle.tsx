import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/contexts/theme-context';

const DURATION_MS = 180;

interface CheckCircleProps {
  isChecked: boolean;
  /** `success` means finished; `primary` means selected. */
  color?: 'success' | 'primary';
}

/** The visual part of a checkbox, for use inside a control that has the role and state. */
export function CheckCircle({ isChecked, color = 'success' }: CheckCircleProps) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: DURATION_MS }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, { duration: DURATION_MS }) }],
  }));
  return (
    <View className="h-7 w-7">
      <View className="h-7 w-7 rounded-full border-[1.5px] border-control-outline" />
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]}>
        <Icon icon={Check} color="card" size={16} strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
