import { useCallback } from 'react';

import { SendSheet } from '@/components/sharing/send-sheet';
import { useSheets } from '@/contexts/sheet-context';
import type { SendSubject } from '@/domain/send-payload';

/** Returns a function that opens the Send sheet for a saved item or an unsaved search result. */
export function useSendItem(): (subject: SendSubject) => void {
  const { showSheet } = useSheets();
  return useCallback((subject) => showSheet(<SendSheet subject={subject} />), [showSheet]);
}
