import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/forms/FormTextField';
import fieldRules from '../../../services/api/generated/field-rules.json';

interface PasswordFieldProps extends ComponentProps<typeof FormTextField> {
  /** Shows the password rules, and lets a password manager suggest a value. */
  isNew?: boolean;
}

const { minLength } = fieldRules.Registration.password;

/** The return key submits the form unless `onSubmitEditing` is given. */
export function PasswordField({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps) {
  const { t } = useTranslation();
  const { submit } = useForm();

  return (
    <FormTextField
      icon={Lock}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { count: minLength }) : undefined}
      returnKeyType="go"
      onSubmitEditing={submit}
      {...fieldProps}
    />
  );
}
