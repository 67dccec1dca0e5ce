import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { ToastVisibilityContext } from '@/contexts/toast-context';
import { GUTTER, SHADOWS } from '@/lib/theme';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = 88;

const TOAST_CLEARANCE = 64;

export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  const isToastVisible = use(ToastVisibilityContext);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isToastVisible ? -TOAST_CLEARANCE : 0) }],
  }));
  return (
    <Animated.View style={[styles.container, liftStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      >
        <Icon icon={Plus} color="primary-foreground" size={26} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    borderRadius: 28,
    boxShadow: SHADOWS.raised,
  },
});
