import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { cn } from '@/lib/cn';
import { CODE_LENGTH, normalizeCode } from '@/schemas/sign-in';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input over a box per digit, so that paste, autofill and screen readers work. */
export function CodeInput({ value, hasError, onChange, onSubmit }: CodeInputProps) {
  const { t } = useTranslation('signIn');
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-[60px] flex-1 items-center justify-center rounded-xl border-[1.5px] border-secondary bg-secondary',
              index < value.length && 'border-border bg-card',
              isFocused && index === activeIndex && 'border-primary bg-card',
              hasError && 'border-destructive',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-body-semibold text-[24px] leading-[32px]"
            >
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        selectionColor="transparent"
        submitBehavior="submit"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(normalizeCode(text))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

// iOS delivers no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({ input: { color: 'transparent', opacity: 0.02 } });
