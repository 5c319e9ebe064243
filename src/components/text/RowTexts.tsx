import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './Text';

interface RowTextsProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  description?: string;
}

/** A label above its description. It takes the free width of the surrounding row. */
export function RowTexts({
  label,
  description,
  variant = 'bodyStrong',
  color,
}: RowTextsProps) {
  return (
    <View style={styles.texts}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center' },
});
