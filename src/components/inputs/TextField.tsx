import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BlurEvent,
  type FocusEvent,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { FocusedFieldContext } from '../layout/FieldScrollView';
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
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useRef<View>(null);
  const focusedFieldRef = use(FocusedFieldContext);
  const characterCount = Array.from(inputProps.value ?? '').length;

  function handleFocus(event: FocusEvent) {
    if (focusedFieldRef) {
      focusedFieldRef.current = fieldRef.current;
    }
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent) {
    // The next field's focus event can arrive first.
    if (focusedFieldRef?.current === fieldRef.current) {
      focusedFieldRef.current = null;
    }
    onBlur?.(event);
  }

  return (
    <View ref={fieldRef} style={styles.field}>
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        secureTextEntry={secureTextEntry && !isRevealed}
        hasError={Boolean(error)}
        onFocus={handleFocus}
        onBlur={handleBlur}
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
