import type { ComponentType, Ref } from 'react';
import { Text, TextInput, type TextInputProps, type TextStyle } from 'react-native';

export interface HighlightedTextInputProps extends Omit<TextInputProps, 'children'> {
  ref?: Ref<TextInput>;
  value: string;
  /** UTF-16 offsets into `value`. */
  highlight: { start: number; end: number } | null;
  highlightStyle: TextStyle;
}

export type HighlightedTextInputComponent = ComponentType<HighlightedTextInputProps>;

/**
 * A native input takes styled text as children, in place of `value`. Plain text still uses `value`,
 * because only `value` reverts an edit that leaves the rendered text unchanged.
 */
export function HighlightedTextInput({
  value,
  highlight,
  highlightStyle,
  ...props
}: HighlightedTextInputProps) {
  if (!highlight) return <TextInput value={value} {...props} />;
  return (
    <TextInput {...props}>
      <Text>
        {value.slice(0, highlight.start)}
        <Text style={highlightStyle}>{value.slice(highlight.start, highlight.end)}</Text>
        {value.slice(highlight.end)}
      </Text>
    </TextInput>
  );
}
