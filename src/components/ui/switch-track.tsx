import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';
import { useSlideStyle } from '@/hooks/use-slide-style';
import { cn } from '@/lib/cn';

const THUMB_TRAVEL = 20;

/** The visual part of a switch, for use inside a control that has the role and state. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const slideStyle = useSlideStyle(isOn ? THUMB_TRAVEL : 0);
  const thumbColor = colors[isOn ? 'primary-foreground' : 'muted-foreground'];
  return (
    <View
      className={cn(
        'h-[30px] w-[50px] justify-center rounded-full border-[1.5px] px-[3.5px]',
        isOn ? 'border-primary bg-primary' : 'border-control-outline bg-secondary',
      )}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, slideStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ thumb: { width: 20, height: 20, borderRadius: 10 } });
