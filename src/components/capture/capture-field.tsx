import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import type { TextRange } from '@/domain/capture/capture-line';
import { MAX_CAPTURE_LENGTH } from '@/hooks/capture/use-capture-input';
import { useInputAppearance } from '@/hooks/use-input-appearance';
import { cn } from '@/lib/cn';
import { FONTS } from '@/lib/theme';

interface CaptureFieldProps {
  ref: Ref<TextInput>;
  value: string;
  placeholder: string;
  highlight: TextRange | null;
  error?: string;
  onChangeText: (text: string) => void;
}

/** Quick Add's search field, which highlights the part of the line that names the recommender. */
export function CaptureField({ error, ...props }: CaptureFieldProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { colors } = useTheme();
  const appearanceProps = useInputAppearance();
  const { HighlightedTextInput } = useServices();
  return (
    <View className="gap-2 px-4">
      <View
        className={cn(
          'flex-row items-center gap-2.5 rounded-2xl border-2 bg-card pl-3.5',
          error ? 'border-destructive' : 'border-primary',
          props.value === '' && 'pr-3.5',
        )}
      >
        <Icon icon={Search} />
        <HighlightedTextInput
          aria-label={t('quickAdd.fieldLabel')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={2}
          maxLength={MAX_CAPTURE_LENGTH}
          {...appearanceProps}
          style={[styles.input, { color: colors.foreground }]}
          highlightStyle={{ color: colors.primary, fontFamily: FONTS['body-semibold'] }}
          {...props}
        />
        {props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common:actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="metadata" className="px-1 text-destructive">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: FONTS.body,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
