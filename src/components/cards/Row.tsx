import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { sizes, spacing } from '../../themes/metrics';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { RowTexts } from '../text/RowTexts';

interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  labelColor?: ColorName;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The pressable layout behind menu, switch, radio and checkbox rows. */
export function Row({
  label,
  labelColor = 'text',
  description,
  leading,
  trailing,
  ...touchableProps
}: RowProps) {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <RowTexts
        variant="body"
        color={touchableProps.disabled ? 'textSecondary' : labelColor}
        label={label}
        description={description}
      />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
