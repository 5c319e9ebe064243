import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Returns the props with which the return key moves to `nextInput` and keeps the keyboard open. */
export function focusOnReturn(
  nextInput: RefObject<TextInput | null>,
): Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextInput.current?.focus(),
  };
}
