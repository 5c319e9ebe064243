import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/text/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import type { Booking, SeminarSummary } from '../../services/api/types';
import {
  canBookNow,
  canJoinOnline,
} from '../../services/bookings/booking-rules';
import { formatStatusHint } from '../../services/bookings/booking-texts';
import { acceptsBookings } from '../../services/catalogue/availability';
import { sizes, spacing } from '../../themes/metrics';
import { formatDate } from '../../utils/date-format';
import { BookNowButton } from '../bookings/actions/BookNowButton';
import { CertificateButton } from '../bookings/actions/CertificateButton';
import { JoinOnlineButton } from '../bookings/actions/JoinOnlineButton';
import type { BookingIntent } from '../bookings/forms/BookingSheet';
import { StatusChip } from '../bookings/StatusChip';

interface SeminarActionsProps {
  seminar: SeminarSummary;
  /** The user's booking, unless it is cancelled. */
  booking: Booking | undefined;
  nextSeminar: SeminarSummary | undefined;
  onStartBooking: (intent: BookingIntent) => void;
}

/** The content of the action bar, for every state of the seminar and the booking. */
export function SeminarActions({
  seminar,
  booking,
  nextSeminar,
  onStartBooking,
}: SeminarActionsProps) {
  if (booking) {
    return (
      <View style={[styles.row, styles.statusRow]}>
        <StatusChip booking={booking} />
        <BookingAction booking={booking} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {acceptsBookings(seminar) ? (
        <StartButtons seminar={seminar} onStartBooking={onStartBooking} />
      ) : (
        <NextDateButton nextSeminar={nextSeminar} />
      )}
    </View>
  );
}

function BookingAction({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const language = useLanguage();

  if (canBookNow(booking)) {
    return <BookNowButton booking={booking} style={styles.button} />;
  }
  if (canJoinOnline(booking)) {
    return (
      <JoinOnlineButton onlineLink={booking.onlineLink} style={styles.button} />
    );
  }
  if (booking.status === 'completed') {
    return <CertificateButton booking={booking} style={styles.button} />;
  }
  return (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {formatStatusHint(booking, language, t)}
    </Text>
  );
}

function StartButtons({
  seminar,
  onStartBooking,
}: Pick<SeminarActionsProps, 'seminar' | 'onStartBooking'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getButtonProps = (intent: BookingIntent) => ({
    isDisabled: isOffline,
    onPress: () => onStartBooking(intent),
    style: [styles.button, styles.startButton],
  });

  return seminar.freePlaces === 0 ? (
    <Button
      {...getButtonProps('reserve')}
      label={t('seminar.actions.joinWaitlist')}
    />
  ) : (
    <>
      <Button
        {...getButtonProps('reserve')}
        variant="outline"
        label={t('seminar.actions.reserve')}
      />
      <Button {...getButtonProps('book')} label={t('seminar.actions.book')} />
    </>
  );
}

/** Leads on from a seminar that can no longer be booked. */
function NextDateButton({
  nextSeminar,
}: Pick<SeminarActionsProps, 'nextSeminar'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation =
    useNavigation<StackScreenProps<'SeminarDetail'>['navigation']>();

  return nextSeminar ? (
    <Button
      label={t('seminar.actions.nextDate', {
        date: formatDate(nextSeminar.startAt, language),
      })}
      onPress={() =>
        navigation.push('SeminarDetail', { seminarId: nextSeminar.id })
      }
      style={styles.button}
    />
  ) : (
    <Button
      variant="outline"
      label={t('seminar.findSeminar')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusRow: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.lg,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  // With large text a label exceeds its half, and the buttons then stack.
  startButton: { minWidth: '48%' },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 90, textAlign: 'right' },
});
