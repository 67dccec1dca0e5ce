import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/theme-context';

const HIGHLIGHT_ALPHA = '4D';

/** Returns the props that give a text input's placeholder, caret and keyboard the theme's colors. */
export function useInputAppearance(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors['muted-foreground'],
    // iOS colors the caret with `selectionColor`. Android draws it behind the text as given.
    selectionColor: Platform.OS === 'android' ? colors.primary + HIGHLIGHT_ALPHA : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
