import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Replaces content that needs an account. */
export function SignedOutState(
  stateProps: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      {...stateProps}
      action={{
        label: t('auth.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
      secondaryAction={{
        label: t('auth.createAccount'),
        onPress: () => navigation.navigate('Register'),
      }}
    />
  );
}
