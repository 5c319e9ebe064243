import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  expiryAcknowledged,
  selectHasSessionExpired,
} from '../redux/slices/session-slice';
import { removeRoutes } from './remove-routes';

const closeAccountScreens = removeRoutes([
  'Profile',
  'ChangePassword',
  'DeleteAccount',
  'PhotoViewer',
  'PdfViewer',
]);

/** Opens Sign In when the server has ended the session, also if that happened in a background task. */
export function useSignInOnSessionEnd(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);

  useEffect(() => {
    if (hasSessionExpired) {
      dispatch(expiryAcknowledged());
      navigation.dispatch(closeAccountScreens);
      navigation.navigate('SignIn', { hasSessionExpired });
    }
  }, [dispatch, navigation, hasSessionExpired]);
}
