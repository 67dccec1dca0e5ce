import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/lib/cn';

/** The root of a screen. It clears the status bar; scrolling content clears the home bar itself. */
export function Screen({ className, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View
      className={cn('flex-1 bg-background', className)}
      style={{ paddingTop: insets.top }}
      {...props}
    />
  );
}
