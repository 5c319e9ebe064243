import { useField } from 'react-final-form';

import { SwitchRow, type SwitchRowProps } from '../inputs/SwitchRow';

interface FormSwitchRowProps extends Omit<
  SwitchRowProps,
  'value' | 'onChange'
> {
  name: string;
}

export function FormSwitchRow({ name, ...rowProps }: FormSwitchRowProps) {
  const { input } = useField<boolean>(name);

  return (
    <SwitchRow
      {...rowProps}
      value={Boolean(input.value)}
      onChange={input.onChange}
    />
  );
}
