import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Row } from '../cards/Row';
import { RowGroup } from '../cards/RowGroup';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { FieldMessage } from './FieldMessage';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface RadioGroupProps<Value> {
  label: string;
  /** Keeps `label` for screen readers only, where a heading already shows it. */
  isLabelHidden?: boolean;
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function RadioGroup<Value extends string | number | null>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  error,
}: RadioGroupProps<Value>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      <RowGroup role="radiogroup" aria-label={label}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              description={option.description}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  glyph={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'success' : 'textSecondary'}
                  size={22}
                />
              }
            />
          );
        })}
      </RowGroup>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
