import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/states/Banner';
import { useMyBookings } from '../../../hooks/useAccountQueries';
import { useLanguage } from '../../../hooks/useLanguage';
import type { SeminarSummary } from '../../../services/api/types';
import { listOverlappingBookings } from '../../../services/bookings/booking-rules';
import { formatShortDateRange } from '../../../utils/date-format';

export function OverlapWarnings({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { bookings = [] } = useMyBookings();

  return listOverlappingBookings(bookings, seminar).map(booking => (
    <Banner
      key={booking.id}
      tone="warning"
      icon={CalendarClock}
      message={t('bookings.sheet.overlap', {
        title: booking.seminar.title,
        dates: formatShortDateRange(booking.seminar, language),
      })}
    />
  ));
}
