import { PlayfairDisplay_500Medium_Italic } from '@expo-google-fonts/playfair-display/500Medium_Italic';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

import { FONTS } from '@/lib/theme';

export const FONT_FILES = {
  [FONTS.body]: PlusJakartaSans_400Regular,
  [FONTS['body-medium']]: PlusJakartaSans_500Medium,
  [FONTS['body-semibold']]: PlusJakartaSans_600SemiBold,
  [FONTS['body-bold']]: PlusJakartaSans_700Bold,
  [FONTS.display]: PlayfairDisplay_700Bold,
  [FONTS.quote]: PlayfairDisplay_500Medium_Italic,
};
