import { FormTextField } from './FormTextField';

interface FormTextAreaProps {
  name: string;
  label: string;
  placeholder?: string;
  characterLimit: number;
}

/** A field for free text, which counts the characters and reports an excess at once. */
export function FormTextArea(fieldProps: FormTextAreaProps) {
  return <FormTextField {...fieldProps} multiline showsErrorWhileTyping />;
}
