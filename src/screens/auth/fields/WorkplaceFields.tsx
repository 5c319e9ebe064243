import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormRadioGroup } from '../../../components/forms/FormRadioGroup';
import { FormTextField } from '../../../components/forms/FormTextField';
import { focusOnReturn } from '../../../components/forms/return-key';
import type { Role } from '../../../services/api/types';

const roles: Role[] = [
  'worksCouncil',
  'disabilityRep',
  'economicCommittee',
  'other',
];

export function WorkplaceFields() {
  const { t } = useTranslation();
  const postcodeInput = useRef<TextInput>(null);

  return (
    <>
      <FormTextField
        name="employer"
        label={t('auth.employer')}
        icon={Building}
        textContentType="organizationName"
        autoCapitalize="words"
        autoCorrect={false}
        {...focusOnReturn(postcodeInput)}
      />
      <FormTextField
        ref={postcodeInput}
        name="companyPostcode"
        label={t('auth.companyPostcode')}
        icon={MapPin}
        inputMode="numeric"
        returnKeyType="done"
        showsErrorWhileTyping
      />
      <FormRadioGroup
        name="role"
        label={t('auth.role')}
        options={roles.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
      />
    </>
  );
}
