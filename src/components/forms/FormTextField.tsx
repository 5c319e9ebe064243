import { useField } from 'react-final-form';

import { TextField, type TextFieldProps } from '../inputs/TextField';
import { getVisibleError } from './field-error';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  name: string;
  /** Shows a validation error while the user types, for short fixed-format values. */
  showsErrorWhileTyping?: boolean;
}

// final-form's default turns '' into undefined, which would omit a cleared field from a PUT.
const keepEmptyString = (text: string) => text;

export function FormTextField({
  name,
  showsErrorWhileTyping = false,
  ...fieldProps
}: FormTextFieldProps) {
  const { input, meta } = useField<string>(name, { parse: keepEmptyString });
  const typingError =
    showsErrorWhileTyping && meta.modified ? meta.error : undefined;

  return (
    <TextField
      {...fieldProps}
      value={input.value}
      error={typingError ?? getVisibleError(meta)}
      onChangeText={input.onChange}
      onFocus={() => input.onFocus()}
      onBlur={() => input.onBlur()}
    />
  );
}
