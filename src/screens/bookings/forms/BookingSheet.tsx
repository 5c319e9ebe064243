import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '../../../components/cards/FactRow';
import { ApiForm } from '../../../components/forms/ApiForm';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { isApiError } from '../../../services/api/api-error';
import { useCreateBookingMutation } from '../../../services/api/bookings-api';
import type {
  Booking,
  Schemas,
  SeminarSummary,
} from '../../../services/api/types';
import { needsOvernightStay } from '../../../services/bookings/booking-rules';
import { acceptsBookings } from '../../../services/catalogue/availability';
import {
  formatFee,
  formatLocation,
} from '../../../services/catalogue/seminar-texts';
import { formatLongDateRange } from '../../../utils/date-format';
import { CancellationTerms } from '../CancellationTerms';
import { AnswerFields, type Answers } from './AnswerFields';
import { FormSheet } from './FormSheet';
import { OverlapWarnings } from './OverlapWarnings';

export type BookingIntent = Schemas['BookingIntent'];

export type BookingSheetResult = Booking | 'duplicate' | 'dismissed';

interface BookingSheetProps {
  seminar: SeminarSummary;
  intent: BookingIntent;
  onClosed: (result: BookingSheetResult) => void;
}

export function BookingSheet({ seminar, intent, onClosed }: BookingSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [createBooking] = useCreateBookingMutation();
  const [result, setResult] = useState<BookingSheetResult>('dismissed');
  // Fixed on submit: taking the last seat must not reword the sheet to "full".
  const [submittedKind, setSubmittedKind] = useState<
    BookingIntent | 'waitlist'
  >();
  const kind = submittedKind ?? (seminar.freePlaces > 0 ? intent : 'waitlist');

  const closedCode =
    seminar.state === 'cancelled' ? 'seminar_cancelled' : 'seminar_started';

  async function submitAnswers(answers: Answers) {
    setSubmittedKind(kind);
    const { data: booking, error } = await createBooking({
      ...answers,
      seminarId: seminar.id,
      // A waitlist entry is without obligation, even if a seat frees at this moment.
      intent: kind === 'waitlist' ? 'reserve' : kind,
    });
    if (booking) {
      setResult(booking);
    } else if (isApiError(error) && error.code === 'duplicate_booking') {
      setResult('duplicate');
    } else {
      setSubmittedKind(undefined);
      throw error;
    }
  }

  return (
    <ApiForm<Answers>
      schemaName="BookingCreate"
      initialValues={{
        needsHotel: needsOvernightStay(seminar),
        arrivePrevDay: false,
        note: '',
      }}
      onSubmit={submitAnswers}
    >
      <FormSheet
        title={t(`bookings.sheet.${kind}.title`)}
        submitLabel={t(`bookings.sheet.${kind}.submit`)}
        blockingError={
          acceptsBookings(seminar) ? undefined : t(`errors.codes.${closedCode}`)
        }
        onClosed={() => onClosed(result)}
      >
        <FactRow
          icon={Calendar}
          label={formatLongDateRange(seminar, language)}
          description={`${formatLocation(seminar, t)} · ${formatFee(seminar, language, t)}`}
        />
        <OverlapWarnings seminar={seminar} />
        {kind !== 'book' && (
          <Text color="textSecondary">
            {t(`bookings.sheet.${kind}.message`)}
          </Text>
        )}
        <CancellationTerms />
        <AnswerFields seminar={seminar} />
      </FormSheet>
    </ApiForm>
  );
}
