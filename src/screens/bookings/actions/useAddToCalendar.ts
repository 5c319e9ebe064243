import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/states/Toast';
import { useServices } from '../../../platform/ServicesProvider';
import {
  buildCalendarEvent,
  type CalendarSource,
} from '../../../services/catalogue/calendar-event';
import { buildSeminarLink } from '../../../services/catalogue/share-text';

/** Returns a function that opens the system's event editor and reports the outcome. */
export function useAddToCalendar(source: CalendarSource) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { calendar, configuration, permissions } = useServices();

  return async () => {
    const link = buildSeminarLink(
      configuration.apiBaseUrl,
      source.seminar.code,
    );
    const result = await calendar
      .addEvent(buildCalendarEvent(source, link, t))
      .catch(() => 'failed' as const);
    if (result === 'denied') {
      showToast({
        message: t('seminar.calendar.denied'),
        action: {
          label: t('common.openSettings'),
          onPress: () => permissions.openSettings(),
        },
      });
    } else if (result !== 'cancelled') {
      showToast({ message: t(`seminar.calendar.${result}`) });
    }
  };
}
