import { useCallback } from 'react';

import { usePaywall } from '@/contexts/paywall-context';
import { useIsPremium } from '@/contexts/session-context';

/**
 * Returns a function that runs `action` at once for a subscriber, and otherwise after a purchase on
 * the paywall. A sheet covers every screen, so it must close itself before calling this.
 */
export function usePremiumGate(): (action: () => void) => void {
  const isPremium = useIsPremium();
  const { openPaywall } = usePaywall();
  return useCallback(
    (action) => (isPremium ? action() : openPaywall(action)),
    [isPremium, openPaywall],
  );
}
