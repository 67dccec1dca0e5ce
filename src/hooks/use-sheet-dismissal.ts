import { useEffect, useEffectEvent, useRef } from 'react';

import { useCurrentSheet } from '@/contexts/sheet-context';

/**
 * Calls `onDismiss` when the current sheet is closed by a swipe, a tap outside or Back. Returns a
 * function that closes the sheet without calling it.
 */
export function useSheetDismissal(onDismiss: () => void): () => void {
  const { closeSheet, isClosing } = useCurrentSheet();
  const isClosedByButton = useRef(false);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isClosing && !isClosedByButton.current) handleDismiss();
  }, [isClosing]);

  return () => {
    isClosedByButton.current = true;
    closeSheet();
  };
}
