import type { TFunction } from 'i18next';

import { createI18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import {
  cursorAdvanced,
  permissionRequested,
  selectNoticeCursor,
} from '../../redux/slices/notifications-slice';
import { selectUserId } from '../../redux/slices/session-slice';
import { selectLanguage } from '../../redux/slices/settings-slice';
import type { AppThunk, RootState } from '../../redux/types';
import { accountApi } from '../api/account-api';
import { bookingsApi } from '../api/bookings-api';
import { type Notice, notificationsApi } from '../api/notifications-api';
import { UNTRACKED } from '../api/request-options';
import { isChannelEnabled } from './channels';
import { formatNotice } from './notice-texts';
import { buildReminders } from './reminders';

/** An older notice appears in the list only, so that a sign-in does not replay the past. */
const MAX_NOTICE_AGE_MS = 24 * 60 * 60 * 1000;

const selectProfileQuery = accountApi.endpoints.getProfile.select();
const selectBookingsQuery = bookingsApi.endpoints.getMyBookings.select();

export function selectAreRemindersEnabled(state: RootState): boolean {
  return isChannelEnabled(selectProfileQuery(state).data, 'start');
}

function getTranslation(): AppThunk<{ language: Language; t: TFunction }> {
  return (_dispatch, getState, { services }) => {
    const language = selectLanguage(getState(), services.locale);
    return { language, t: createI18n(language).t };
  };
}

function checkPermission(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services }) =>
    (await services.permissions.check('notifications')) === 'granted';
}

export function configureChannels(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    const { t } = dispatch(getTranslation());
    return services.notifications.configureChannels(
      t('notifications.channels', { returnObjects: true }),
    );
  };
}

/** Resolves to the notices that this phone has not received yet, oldest first. */
export function fetchNewNotices(): AppThunk<Promise<Notice[]>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return [];
    }
    const cursor = selectNoticeCursor(getState());
    const { data: page } = await dispatch(
      notificationsApi.endpoints.fetchNoticesAfter.initiate(cursor, UNTRACKED),
    );
    if (!page || selectUserId(getState()) !== userId) {
      return [];
    }
    // A concurrent call has already delivered a part of this page.
    if (selectNoticeCursor(getState()) !== cursor) {
      return dispatch(fetchNewNotices());
    }
    dispatch(cursorAdvanced(page.cursor));
    return [...page.items].reverse();
  };
}

export function showNotice(notice: Notice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { id, channel, createdAt, seminar } = notice;
    const isRelevant =
      // The phone schedules start reminders itself, so that they work offline.
      channel !== 'start' &&
      isChannelEnabled(selectProfileQuery(getState()).data, channel) &&
      Date.now() - Date.parse(createdAt) < MAX_NOTICE_AGE_MS;
    if (isRelevant && (await dispatch(checkPermission()))) {
      const { language, t } = dispatch(getTranslation());
      await services.notifications.show({
        ...formatNotice(notice, language, t),
        id,
        channel,
        seminarId: seminar.id,
      });
    }
  };
}

/** Makes the scheduled reminders match the bookings. Keeps them while the bookings are unknown. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isPermitted = await dispatch(checkPermission());
    const bookings = selectBookingsQuery(getState()).data;
    if (isPermitted && bookings) {
      const { language, t } = dispatch(getTranslation());
      await services.notifications.replaceScheduled(
        selectAreRemindersEnabled(getState())
          ? buildReminders(bookings, language, t)
          : [],
      );
    }
  };
}

/** Prompts for the system permission, and resolves to whether it is granted. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRequested());
    const status = await services.permissions.request('notifications');
    await dispatch(scheduleReminders());
    return status === 'granted';
  };
}
