import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers its parent and consumes every touch. */
export function TouchBlocker() {
  // On Android a touch passes through a plain transparent view to the gesture handlers below it.
  const [tapGesture] = useState(() => Gesture.Tap());
  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
