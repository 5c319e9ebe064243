import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../platform/ServicesProvider';

/** Opens the seminar of a notification that the user has pressed. */
export function useNotificationPress(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.onPress(({ seminarId }) =>
        navigation.navigate('SeminarDetail', { seminarId }),
      ),
    [navigation, notifications],
  );
}
