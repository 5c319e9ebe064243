import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { FieldMessage } from './FieldMessage';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<
  InputBoxProps,
  'hasError' | 'trailing' | 'style'
> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows "12 / 300" below the input. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = Array.from(inputProps.value ?? '').length;

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        secureTextEntry={secureTextEntry && !isRevealed}
        hasError={Boolean(error)}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="plain"
              icon={isRevealed ? EyeOff : Eye}
              iconColor="textSecondary"
              accessibilityLabel={t(
                isRevealed ? 'common.hideInput' : 'common.showInput',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <FieldMessage error={error} hint={hint} />
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={
                characterCount > characterLimit ? 'danger' : 'textSecondary'
              }
              style={styles.counter}
            >
              {`${characterCount} / ${characterLimit}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  counter: { marginStart: 'auto', flexShrink: 0 },
});
