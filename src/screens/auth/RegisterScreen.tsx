import { useTranslation } from 'react-i18next';

import { ApiForm } from '../../components/forms/ApiForm';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../redux/hooks';
import type { Registration } from '../../services/api/types';
import { registerAccount } from '../../services/auth/session-thunks';
import { RegistrationSteps } from './RegistrationSteps';

const emptyValues = {
  email: '',
  password: '',
  firstName: '',
  lastName: '',
  phone: '',
  employer: '',
  companyPostcode: '',
  role: '',
  termsAccepted: false,
};

export function RegisterScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <Screen>
      <StackHeader title={t('auth.createAccount')} />
      <ApiForm
        schemaName="Registration"
        initialValues={emptyValues}
        validate={({ role, termsAccepted }) => ({
          ...(!role && { role: t('auth.register.roleRequired') }),
          ...(!termsAccepted && {
            termsAccepted: t('auth.register.consentRequired'),
          }),
        })}
        // `validate` has ensured a role and the consent.
        onSubmit={values =>
          dispatch(registerAccount({ ...values, language } as Registration))
        }
      >
        <RegistrationSteps />
      </ApiForm>
    </Screen>
  );
}
