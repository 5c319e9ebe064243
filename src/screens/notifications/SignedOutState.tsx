import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';

export function SignedOutState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={Bell}
      title={t('notifications.signedOut.title')}
      message={t('notifications.signedOut.message')}
      action={{
        label: t('notifications.signedOut.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
