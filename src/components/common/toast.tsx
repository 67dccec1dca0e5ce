import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import type { ToastOptions } from '@/contexts/toast-context';
import { SHADOWS, THEME_COLORS } from '@/lib/theme';

export function Toast({ message, action, onDismiss }: ToastOptions & { onDismiss: () => void }) {
  // The toast's surface is the opposite scheme's, and so is its accent.
  const accentColor = THEME_COLORS[useTheme().scheme === 'light' ? 'dark' : 'light'].primary;
  return (
    <View
      role="status"
      className="min-h-[52px] flex-row items-center rounded-2xl bg-foreground px-4"
      style={{ boxShadow: SHADOWS.raised }}
    >
      <Text variant="small" numberOfLines={3} className="flex-1 py-3 text-background">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="min-h-11 justify-center pl-4 active:opacity-60"
        >
          <Text variant="smallStrong" style={{ color: accentColor }}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
