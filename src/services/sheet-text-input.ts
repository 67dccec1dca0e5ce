import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type SheetTextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

cssInterop(BottomSheetTextInput, { className: 'style' });

/** A text input that keeps its bottom sheet above the keyboard. It throws outside a sheet. */
export const SheetTextInput = BottomSheetTextInput as SheetTextInputComponent;
