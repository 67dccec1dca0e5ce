import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackground } from '@/components/common/sheet-background';
import { SheetHandle } from '@/components/common/sheet-handle';
import { TouchBlocker } from '@/components/common/touch-blocker';
import { CurrentSheetContext } from '@/contexts/sheet-context';
import { useBackButton } from '@/hooks/use-back-button';
import { GUTTER } from '@/lib/theme';

const ANIMATION_DURATION_MS = 250;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  children: ReactNode;
  isClosing: boolean;
  /** True while another sheet is open above this one. */
  isCovered: boolean;
  onCloseStart: () => void;
  onCloseEnd: () => void;
}

/** One bottom sheet of SheetProvider's stack. Features open sheets with `showSheet`. */
export function Sheet({ children, isClosing, isCovered, onCloseStart, onCloseEnd }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isOpening, setIsOpening] = useState(true);
  const currentSheet = useMemo(
    () => ({ closeSheet: onCloseStart, isClosing }),
    [onCloseStart, isClosing],
  );

  useBackButton(onCloseStart, !isClosing);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // BottomSheet omits `onClose` when it is closed before it has finished opening.
    const timer = setTimeout(onCloseEnd, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onCloseEnd]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        onPress={onCloseStart}
        // A screen reader activates a view by tapping its center, which a tall sheet covers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    ),
    [onCloseStart],
  );
  const renderHandle = useCallback(() => <SheetHandle onClose={onCloseStart} />, [onCloseStart]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-hidden={isClosing || isCovered}
      onAccessibilityEscape={onCloseStart}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={windowHeight - insets.top - GUTTER}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        onClose={onCloseStart}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-5 pt-1" style={{ paddingBottom: insets.bottom + GUTTER }}>
            <CurrentSheetContext value={currentSheet}>{children}</CurrentSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* The second tap of a double tap would hit whichever control has moved under the finger. */}
      {(isOpening || isClosing) && <TouchBlocker />}
    </View>
  );
}
