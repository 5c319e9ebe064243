import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { FactRow } from '../../components/cards/FactRow';
import { MenuRow } from '../../components/cards/MenuRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { Section } from '../../components/layout/Section';
import { useProfile } from '../../hooks/useAccountQueries';
import type { Booking } from '../../services/api/types';
import {
  getCancellationKind,
  isChangeable,
} from '../../services/bookings/booking-rules';
import { formatAnswers } from '../../services/bookings/booking-texts';
import { CancelBookingSheet } from './actions/CancelBookingSheet';
import { EditAnswersSheet } from './forms/EditAnswersSheet';

/** The answers of an active booking. Until the seminar starts, it can be edited and cancelled here. */
export function BookingDetailsSection({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useProfile();
  const [openSheet, setOpenSheet] = useState<'edit' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { format } = booking.seminar;
  const answers = {
    icon: format === 'online' ? MessageSquare : BedDouble,
    label: t(`bookings.details.answers.${format}`),
    description: formatAnswers(booking, t),
  };

  return (
    <Section title={t('bookings.details.title')}>
      {isChangeable(booking) ? (
        <RowGroup>
          <MenuRow {...answers} onPress={() => setOpenSheet('edit')} />
          {booking.status === 'booked' &&
            profile?.profileUnlocked === false && (
              <MenuRow
                icon={Users}
                label={t('seminar.participants.unlock')}
                description={t('seminar.participants.unlockHint')}
                onPress={() => navigation.navigate('Profile')}
              />
            )}
          <MenuRow
            variant="danger"
            icon={CalendarX}
            label={t(`bookings.cancel.${getCancellationKind(booking)}.action`)}
            onPress={() => setOpenSheet('cancel')}
          />
        </RowGroup>
      ) : (
        <Card isPadded>
          <FactRow {...answers} />
        </Card>
      )}
      {openSheet === 'edit' && (
        <EditAnswersSheet booking={booking} onClosed={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelBookingSheet booking={booking} onClosed={closeSheet} />
      )}
    </Section>
  );
}
