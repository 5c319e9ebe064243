import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/states/Banner';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectHasRequestedPermission } from '../../redux/slices/notifications-slice';
import { requestNotificationPermission } from '../../services/notifications/notification-thunks';

type Restriction = 'notPermitted' | 'inexactAlarms' | null;

/** Shows which system setting holds notifications back, if any, and leads to it. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, permissions } = useServices();
  const hasRequestedPermission = useAppSelector(selectHasRequestedPermission);
  const isAppActive = useIsAppActive();
  const [restriction, setRestriction] = useState<Restriction>(null);

  const checkRestriction = useCallback(async () => {
    if ((await permissions.check('notifications')) !== 'granted') {
      setRestriction('notPermitted');
    } else {
      setRestriction(
        (await notifications.canScheduleExactly()) ? null : 'inexactAlarms',
      );
    }
  }, [notifications, permissions]);

  useEffect(() => {
    if (isAppActive) {
      checkRestriction();
    }
  }, [checkRestriction, isAppActive]);

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    await checkRestriction();
  }

  if (restriction === 'notPermitted') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message={t('notifications.settings.notPermitted')}
        action={
          hasRequestedPermission
            ? {
                label: t('common.openSettings'),
                onPress: () => permissions.openSettings(),
              }
            : {
                label: t('notifications.settings.allow'),
                onPress: requestPermission,
              }
        }
      />
    );
  }
  return restriction === 'inexactAlarms' ? (
    <Banner
      tone="info"
      icon={AlarmClock}
      message={t('notifications.settings.inexactAlarms')}
      action={{
        label: t('common.openSettings'),
        onPress: () => notifications.openExactAlarmSettings(),
      }}
    />
  ) : null;
}
