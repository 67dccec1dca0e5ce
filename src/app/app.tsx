import '../../global.css';
import '@/lib/i18n';

import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionSwitch } from '@/app/session-switch';
import { ErrorBoundary } from '@/components/common/error-boundary';
import { ServicesProvider } from '@/contexts/services-context';
import { SessionProvider } from '@/contexts/session-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { FONT_FILES } from '@/lib/fonts';
import type { Services } from '@/services/services';

// Screen hides the splash screen, so no blank frame shows while the local store loads.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ThemeProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <SessionProvider>
                  <SessionSwitch />
                </SessionProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
