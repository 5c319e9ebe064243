import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { SeminarCard } from '../../components/cards/SeminarCard';
import { Text } from '../../components/text/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveSeminar } from '../../hooks/useLiveSeminar';
import type { Booking } from '../../services/api/types';
import { isChangeable } from '../../services/bookings/booking-rules';
import { formatStatusHint } from '../../services/bookings/booking-texts';
import { spacing } from '../../themes/metrics';
import { BookingRowAction } from './BookingRowAction';
import { StatusChip, statusTones } from './StatusChip';

interface BookingRowProps {
  booking: Booking;
  onBooked: (booking: Booking) => void;
  onShowOptions: (bookingId: string) => void;
}

export const BookingRow = memo(function BookingRowContent({
  booking: listedBooking,
  onBooked,
  onShowOptions,
}: BookingRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const seminar = useLiveSeminar(listedBooking.seminar);
  const booking = { ...listedBooking, seminar };
  const { id, status } = booking;
  // The chip of these two says all there is to say.
  const hasFooter = status !== 'waitlisted' && status !== 'pendingConfirmation';

  return (
    <View style={styles.row}>
      <SeminarCard
        seminar={seminar}
        tone={statusTones[status]}
        isGreyedOut={status === 'cancelled'}
        chips={<StatusChip booking={booking} />}
        onPress={() =>
          navigation.navigate('SeminarDetail', { seminarId: seminar.id })
        }
        accessory={
          isChangeable(booking) && (
            <IconButton
              variant="plain"
              icon={EllipsisVertical}
              iconColor="textSecondary"
              accessibilityLabel={`${t('bookings.options')}: ${seminar.code}`}
              onPress={() => onShowOptions(id)}
            />
          )
        }
        footer={
          hasFooter && (
            <>
              <Text variant="caption" color="textSecondary" style={styles.hint}>
                {formatStatusHint(booking, language, t)}
              </Text>
              {/* The list recycles rows; the key keeps a spinner from moving to another booking. */}
              <BookingRowAction
                key={id}
                booking={booking}
                onBooked={onBooked}
              />
            </>
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
});
