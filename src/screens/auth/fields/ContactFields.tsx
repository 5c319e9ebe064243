import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormTextField } from '../../../components/forms/FormTextField';
import { focusOnReturn } from '../../../components/forms/return-key';

export function ContactFields() {
  const { t } = useTranslation();
  const lastNameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);

  return (
    <>
      <FormTextField
        name="firstName"
        label={t('auth.firstName')}
        icon={User}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...focusOnReturn(lastNameInput)}
      />
      <FormTextField
        ref={lastNameInput}
        name="lastName"
        label={t('auth.lastName')}
        icon={User}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...focusOnReturn(phoneInput)}
      />
      <FormTextField
        ref={phoneInput}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />
    </>
  );
}
