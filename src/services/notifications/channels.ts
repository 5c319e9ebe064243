import type { NotificationChannel } from '../../platform/notifications';
import type { Profile } from '../api/types';

/** The profile field that switches each channel on and off. */
export const channelSettings = {
  start: 'notifyStart',
  weather: 'notifyWeather',
  media: 'notifyMedia',
  booking: 'notifyBooking',
} as const satisfies Record<NotificationChannel, keyof Profile>;

/** Every channel is on until `profile` says otherwise. */
export function isChannelEnabled(
  profile: Profile | undefined,
  channel: NotificationChannel,
): boolean {
  return profile?.[channelSettings[channel]] ?? true;
}
