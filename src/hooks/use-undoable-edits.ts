import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/toast-context';
import type { RecordEdit } from '@/domain/edits';
import { useApplyEdits } from '@/hooks/use-library';

/** Returns a function that commits `edits` and shows `message` in a toast with Undo. */
export function useUndoableEdits(): (edits: readonly RecordEdit[], message: string) => void {
  const { t } = useTranslation();
  const applyEdits = useApplyEdits();
  const { showToast } = useToast();
  return useCallback(
    (edits, message) => {
      const undoEdits = applyEdits(edits);
      showToast({
        message,
        action: { label: t('actions.undo'), onPress: () => applyEdits(undoEdits) },
      });
    },
    [applyEdits, showToast, t],
  );
}
