import { useField } from 'react-final-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '../cards/Card';
import { CheckboxRow, type CheckboxRowProps } from '../inputs/CheckboxRow';
import { FieldMessage } from '../inputs/FieldMessage';
import { getVisibleError } from './field-error';

interface FormCheckboxRowProps extends Omit<
  CheckboxRowProps,
  'value' | 'onChange'
> {
  name: string;
}

export function FormCheckboxRow({ name, ...rowProps }: FormCheckboxRowProps) {
  const { input, meta } = useField<boolean>(name);

  return (
    <View style={styles.field}>
      <Card>
        <CheckboxRow
          {...rowProps}
          value={Boolean(input.value)}
          onChange={input.onChange}
        />
      </Card>
      <FieldMessage error={getVisibleError(meta)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
