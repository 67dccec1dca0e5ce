/** The library's own mock ignores `present` and `dismiss`; this one follows them, unanimated. */
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

type SheetProps = PropsWithChildren<{
  ref?: Ref<unknown>;
  onClose?: () => void;
  onDismiss?: () => void;
}>;

function createSheet(isInitiallyOpen: boolean) {
  return function Sheet({ ref, children, onClose, onDismiss }: SheetProps) {
    const [isOpen, setIsOpen] = useState(isInitiallyOpen);
    useImperativeHandle(ref, () => {
      const open = () => setIsOpen(true);
      const close = () => {
        setIsOpen(false);
        onClose?.();
        onDismiss?.();
      };
      return { present: open, expand: open, dismiss: close, close, forceClose: close };
    });
    return isOpen ? children : null;
  };
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  default: createSheet(true),
  BottomSheetModal: createSheet(false),
};
