import type { Unsubscribe } from './subscription';

export const NOTIFICATION_CHANNELS = [
  'start',
  'weather',
  'media',
  'booking',
] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface LocalNotification {
  /** A notification with the same id replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  seminarId: string;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: Date;
}

export type NotificationPress = Pick<LocalNotification, 'id' | 'seminarId'>;

/** The permission is requested through `Permissions`. */
export interface Notifications {
  /**
   * Creates or renames the channels. Android drops a notification whose channel
   * does not exist, so call this at start-up and after a language change.
   */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /**
   * Replaces the whole scheduled set. Beyond the system's limit only the earliest
   * are kept. A past entry is not scheduled, but stays if the system has yet to
   * deliver it, so an entry whose `triggerAt` changes needs a new `id`.
   */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  clear(): Promise<void>;
  /**
   * Reports each press once. A press that precedes the subscription, such as the
   * one that launched the app, is delivered on subscribing, so subscribe when
   * navigation is ready.
   */
  onPress(listener: (press: NotificationPress) => void): Unsubscribe;
  /** False when Android may deliver a scheduled notification late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
