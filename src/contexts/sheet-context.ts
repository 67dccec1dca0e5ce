import { createContext, use, type ReactNode } from 'react';

export interface SheetOptions {
  /** Called once, after the sheet has closed in any way. */
  onClosed?: () => void;
}

interface Sheets {
  /** Opens a bottom sheet sized to `content`, above any sheet that is already open. */
  showSheet: (content: ReactNode, options?: SheetOptions) => void;
}

interface CurrentSheet {
  closeSheet: () => void;
  /** True from the moment the sheet starts to close, in any way. */
  isClosing: boolean;
}

export const SheetsContext = createContext<Sheets | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets requires a SheetProvider ancestor');
  return sheets;
}

export function useCurrentSheet(): CurrentSheet {
  const sheet = use(CurrentSheetContext);
  if (!sheet) throw new Error('useCurrentSheet requires a component opened with showSheet');
  return sheet;
}
