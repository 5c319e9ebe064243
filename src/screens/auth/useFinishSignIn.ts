import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/states/Toast';
import { removeRoutes } from '../../navigation/remove-routes';

/** Returns a function that goes back to the screen on which the user asked to sign in. */
export function useFinishSignIn(
  messageKey: 'auth.signedIn' | 'auth.register.done',
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  return () => {
    showToast({ message: t(messageKey) });
    navigation.dispatch(removeRoutes(['SignIn', 'Register']));
  };
}
