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

/** A native input takes styled text as its children, in place of `value`. */
export function HighlightedTextInput({
  value,
  highlight,
  highlightStyle,
  ...props
}: HighlightedTextInputProps) {
  const { start, end } = highlight ?? { start: 0, end: 0 };
  return (
    <TextInput {...props}>
      <Text>
        {value.slice(0, start)}
        {highlight && <Text style={highlightStyle}>{value.slice(start, end)}</Text>}
        {value.slice(end)}
      </Text>
    </TextInput>
  );
}
