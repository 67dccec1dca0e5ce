import { useCallback } from 'react';

import { ConfirmSheet, type ConfirmOptions } from '@/components/common/confirm-sheet';
import { useSheets } from '@/contexts/sheet-context';

/** Returns a function that asks in a sheet, and resolves to false when the sheet is dismissed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { showSheet } = useSheets();
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        showSheet(<ConfirmSheet {...options} onConfirm={() => resolve(true)} />, {
          onClosed: () => resolve(false),
        });
      }),
    [showSheet],
  );
}
