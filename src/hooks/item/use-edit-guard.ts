import { usePaywall } from '@/contexts/paywall-context';
import { useIsPremium } from '@/contexts/session-context';
import { isItemLocked } from '@/domain/entitlements';
import type { Item } from '@/domain/records';

/** Returns a function that wraps an edit of `item`, so that a locked item leads to the paywall. */
export function useEditGuard(item: Item): (edit: () => unknown) => () => void {
  const isLocked = isItemLocked(item, useIsPremium());
  const { openPaywall } = usePaywall();
  return (edit) => () => (isLocked ? openPaywall(edit) : edit());
}
