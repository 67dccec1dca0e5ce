import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/common/toast';
import { ToastsContext, ToastVisibilityContext, type ToastOptions } from '@/contexts/toast-context';
import { GUTTER } from '@/lib/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
const TAB_BAR_CLEARANCE = 72;

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const toasts = useMemo(() => ({ showToast: setToast, dismissToast: () => setToast(null) }), []);
  const bottom = insets.bottom + TAB_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastsContext value={toasts}>
      <ToastVisibilityContext value={toast !== null}>{children}</ToastVisibilityContext>
      <KeyboardStickyView
        offset={{ opened: bottom - GUTTER }}
        style={[styles.container, { bottom }]}
      >
        {toast && (
          <Animated.View entering={FadeInDown.duration(180)}>
            <Toast {...toast} onDismiss={toasts.dismissToast} />
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastsContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER },
});
