import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/lib/theme';

/** A screen's scrolling body: gutters, block gaps, and the focused field kept above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: KeyboardAwareScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={88}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
