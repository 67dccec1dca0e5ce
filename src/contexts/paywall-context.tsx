import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo, useRef, type ReactNode } from 'react';

interface Paywall {
  openPaywall: (onUnlocked?: () => void) => void;
  /** Leaves the paywall after a purchase and resumes the action that led to it. */
  completePaywall: () => void;
}

const PaywallContext = createContext<Paywall | null>(null);

/** Holds the interrupted action, because route params must be serializable. */
export function PaywallProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const pendingAction = useRef<() => void>(undefined);
  const paywall = useMemo<Paywall>(
    () => ({
      openPaywall: (onUnlocked) => {
        pendingAction.current = onUnlocked;
        navigation.navigate('Paywall');
      },
      completePaywall: () => {
        navigation.goBack();
        pendingAction.current?.();
        pendingAction.current = undefined;
      },
    }),
    [navigation],
  );
  return <PaywallContext value={paywall}>{children}</PaywallContext>;
}

export function usePaywall(): Paywall {
  const paywall = use(PaywallContext);
  if (!paywall) throw new Error('usePaywall requires a PaywallProvider ancestor');
  return paywall;
}
