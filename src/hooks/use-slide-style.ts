import { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SLIDE_DURATION_MS } from '@/lib/theme';

/** Returns a style that slides a selection indicator horizontally to `offset` points. */
export function useSlideStyle(offset: number) {
  return useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(offset, {
          duration: SLIDE_DURATION_MS,
          easing: Easing.out(Easing.cubic),
        }),
      },
    ],
  }));
}
