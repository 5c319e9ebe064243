import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useToast } from '../../components/states/Toast';
import type { IconGlyph } from '../../components/text/Icon';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { NotificationChannel } from '../../platform/notifications';
import { useUpdateProfileMutation } from '../../services/api/account-api';
import { getErrorText } from '../../services/api/error-text';
import type { Profile } from '../../services/api/types';
import { channelSettings } from '../../services/notifications/channels';

const channelIcons: Record<NotificationChannel, IconGlyph> = {
  start: AlarmClock,
  weather: CloudSun,
  media: Images,
  booking: CalendarCheck,
};

interface ChannelSwitchProps {
  channel: NotificationChannel;
  profile: Profile;
}

export function ChannelSwitch({ channel, profile }: ChannelSwitchProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [updateProfile, { isLoading, originalArgs }] =
    useUpdateProfileMutation();
  const field = channelSettings[channel];
  const pendingValue = isLoading ? originalArgs?.[field] : undefined;

  async function saveSetting(isEnabled: boolean) {
    const { error } = await updateProfile({ [field]: isEnabled });
    if (error) {
      showToast({ message: getErrorText(error, t) });
    }
  }

  return (
    <SwitchRow
      icon={channelIcons[channel]}
      label={t(`notifications.channels.${channel}`)}
      description={t(`notifications.settings.descriptions.${channel}`)}
      value={pendingValue ?? profile[field]}
      isDisabled={isOffline}
      onChange={saveSetting}
    />
  );
}
