import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/cards/Chip';
import type { IconGlyph } from '../../components/text/Icon';
import type { Booking, BookingStatus } from '../../services/api/types';
import { formatStatus } from '../../services/bookings/booking-texts';
import type { Tone } from '../../themes/tones';

export const statusTones: Record<BookingStatus, Tone> = {
  reserved: 'info',
  waitlisted: 'waitlist',
  pendingConfirmation: 'warning',
  booked: 'success',
  completed: 'success',
  cancelled: 'danger',
};

const statusIcons: Record<BookingStatus, IconGlyph> = {
  reserved: Clock,
  waitlisted: ListOrdered,
  pendingConfirmation: Hourglass,
  booked: CircleCheck,
  completed: Award,
  cancelled: CircleX,
};

export function StatusChip({ booking }: { booking: Booking }) {
  const { t } = useTranslation();

  return (
    <Chip
      tone={statusTones[booking.status]}
      icon={statusIcons[booking.status]}
      label={formatStatus(booking, t)}
    />
  );
}
