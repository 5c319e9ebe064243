import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '../../components/states/SignedOutState';

export function SignInPrompt() {
  const { t } = useTranslation();

  return (
    <SignedOutState
      icon={Bell}
      title={t('notifications.signedOut.title')}
      message={t('notifications.signedOut.message')}
    />
  );
}
