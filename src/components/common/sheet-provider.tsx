import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import { SheetsContext, type SheetOptions } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';

interface OpenSheet {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  startClosing: () => void;
  finishClosing: () => void;
}

/** Renders a stack of bottom sheets above `children`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const { dismissToast } = useToast();
  const lastId = useRef(0);

  const sheets = useMemo(() => {
    function showSheet(content: ReactNode, { onClosed }: SheetOptions = {}): void {
      const id = ++lastId.current;
      const startClosing = () =>
        setOpenSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        );
      const finishClosing = () => {
        setOpenSheets((current) => current.filter((sheet) => sheet.id !== id));
        onClosed?.();
      };
      Keyboard.dismiss();
      // A toast would cover the sheet's main button.
      dismissToast();
      setOpenSheets((current) => [
        ...current,
        { id, content, isClosing: false, startClosing, finishClosing },
      ]);
    }
    return { showSheet };
  }, [dismissToast]);

  const topSheet = openSheets.findLast((sheet) => !sheet.isClosing);

  return (
    <SheetsContext value={sheets}>
      <View collapsable={false} aria-hidden={topSheet !== undefined} className="flex-1">
        {children}
      </View>
      {openSheets.map((sheet) => (
        <Sheet
          key={sheet.id}
          isClosing={sheet.isClosing}
          isCovered={sheet !== topSheet}
          onCloseStart={sheet.startClosing}
          onCloseEnd={sheet.finishClosing}
        >
          {sheet.content}
        </Sheet>
      ))}
    </SheetsContext>
  );
}
