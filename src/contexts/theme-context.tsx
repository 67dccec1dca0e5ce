import * as SystemUI from 'expo-system-ui';
import { colorScheme as platformColorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useServices } from '@/contexts/services-context';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/lib/theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const STORAGE_KEY = 'theme';

const ThemeContext = createContext<Theme | null>(null);

function createColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(THEME_COLORS.light),
  dark: createColorVariables(THEME_COLORS.dark),
};

/** Renders `children` once the stored preference is read, so that the first frame has its colors. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { keyValueStorage, crashReporter } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [storedPreference, setStoredPreference] = useState<ThemePreference | null>(null);
  const preference = storedPreference ?? 'system';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    keyValueStorage.getItem(STORAGE_KEY).then(
      (value) =>
        setStoredPreference(THEME_PREFERENCES.find((option) => option === value) ?? 'system'),
      () => setStoredPreference('system'),
    );
  }, [keyValueStorage]);

  useEffect(() => {
    // The keyboard, share sheet and pickers follow the platform's scheme.
    platformColorScheme.set(preference);
    void SystemUI.setBackgroundColorAsync(THEME_COLORS[scheme].background);
  }, [preference, scheme]);

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: THEME_COLORS[scheme],
      preference,
      setPreference: (nextPreference) => {
        setStoredPreference(nextPreference);
        keyValueStorage
          .setItem(STORAGE_KEY, nextPreference)
          .catch((error) => crashReporter.reportError(error));
      },
    }),
    [scheme, preference, keyValueStorage, crashReporter],
  );

  if (storedPreference === null) return null;
  return (
    <ThemeContext value={theme}>
      <View style={COLOR_VARIABLES[scheme]} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
