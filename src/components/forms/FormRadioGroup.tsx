import { useField } from 'react-final-form';

import { RadioGroup, type RadioGroupProps } from '../inputs/RadioGroup';
import { getVisibleError } from './field-error';

interface FormRadioGroupProps extends Omit<
  RadioGroupProps<string>,
  'value' | 'onChange' | 'error'
> {
  name: string;
}

export function FormRadioGroup({ name, ...groupProps }: FormRadioGroupProps) {
  const { input, meta } = useField<string>(name);

  return (
    <RadioGroup
      {...groupProps}
      value={input.value}
      onChange={input.onChange}
      error={getVisibleError(meta)}
    />
  );
}
