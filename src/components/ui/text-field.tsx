import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { CurrentSheetContext } from '@/contexts/sheet-context';
import { useTheme } from '@/contexts/theme-context';
import { useInputAppearance } from '@/hooks/use-input-appearance';
import { cn } from '@/lib/cn';
import { FONTS } from '@/lib/theme';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder already names the field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: string;
  /** Shown under the field at its end, such as a character counter. */
  hint?: string;
  /** Overrides classes of the filled box. `className` applies to the whole field. */
  boxClassName?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  hint,
  className,
  boxClassName,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const appearanceProps = useInputAppearance();
  const { SheetTextInput } = useServices();
  // A sheet only moves above the keyboard for its own input component.
  const Input = use(CurrentSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={cn('gap-2', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        className={cn(
          'flex-row items-center gap-2.5 rounded-2xl border-[1.5px] border-secondary bg-secondary px-3.5',
          trailing ? 'pr-0' : null,
          isFocused && 'border-primary bg-card',
          error && 'border-destructive',
          boxClassName,
        )}
      >
        {icon && (
          <Icon icon={icon} color={isFocused ? 'foreground' : 'muted-foreground'} size={18} />
        )}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          {...appearanceProps}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.foreground },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {error || hint ? (
        <View className="flex-row gap-3 px-1">
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="metadata"
            className="flex-1 text-destructive"
          >
            {error}
          </Text>
          <Text variant="metadata">{hint}</Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONTS.body,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
});
