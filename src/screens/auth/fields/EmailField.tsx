import Mail from 'lucide-react-native/icons/mail';
import type { RefObject } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormTextField } from '../../../components/forms/FormTextField';
import { focusOnReturn } from '../../../components/forms/return-key';

interface EmailFieldProps {
  /** Where the return key leads. Without it, the key submits the form. */
  nextInput?: RefObject<TextInput | null>;
}

export function EmailField({ nextInput }: EmailFieldProps) {
  const { t } = useTranslation();
  const { submit } = useForm();

  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      // Lets iOS pair the address with a stored password.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={submit}
      {...(nextInput && focusOnReturn(nextInput))}
    />
  );
}
