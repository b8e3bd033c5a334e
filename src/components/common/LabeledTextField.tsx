import { useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { type FieldDecorationProps, FieldFrame } from './FieldFrame';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface LabeledTextFieldProps extends FieldDecorationProps, ThemedTextInputProps {}

export function LabeledTextField({
  label,
  errorMessage,
  hint,
  counter,
  trailing,
  ref,
  onBlur,
  onFocus,
  ...inputProps
}: LabeledTextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <FieldFrame
      counter={counter}
      errorMessage={errorMessage}
      hint={hint}
      isFocused={isFocused}
      label={label}
      onPress={() => inputRef.current?.focus()}
      trailing={trailing}
    >
      <ThemedTextInput
        aria-label={label}
        {...inputProps}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        ref={inputRef}
      />
    </FieldFrame>
  );
}
