import MailCheck from 'lucide-react-native/icons/mail-check';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/cards/Card';
import { FactRow } from '../../../components/cards/FactRow';
import { FormCheckboxRow } from '../../../components/forms/FormCheckboxRow';
import { ProviderLinks } from '../../settings/ProviderLinks';

export function ConsentFields() {
  const { t } = useTranslation();
  const email = useField<string>('email').input.value.trim();

  return (
    <>
      <Card isPadded>
        <FactRow
          icon={MailCheck}
          label={t('auth.register.verificationTitle')}
          description={t('auth.register.verificationMessage', { email })}
        />
      </Card>
      <ProviderLinks pages={['terms', 'privacy']} />
      <FormCheckboxRow
        name="termsAccepted"
        label={t('auth.register.consent')}
      />
    </>
  );
}
