import { useTranslation } from 'react-i18next';

import { ApiForm } from '../../../components/forms/ApiForm';
import type { Booking } from '../../../services/api/types';
import { AnswerFields, type Answers } from './AnswerFields';
import { FormSheet } from './FormSheet';
import { useSaveChanges } from './useSaveChanges';

interface EditAnswersSheetProps {
  booking: Booking;
  onClosed: () => void;
}

export function EditAnswersSheet({ booking, onClosed }: EditAnswersSheetProps) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges(booking.id);
  const { needsHotel, arrivePrevDay, note, seminar } = booking;

  return (
    <ApiForm<Answers>
      schemaName="BookingUpdate"
      initialValues={{ needsHotel, arrivePrevDay, note: note ?? '' }}
      onSubmit={saveChanges}
    >
      <FormSheet
        title={t(`bookings.details.answers.${seminar.format}`)}
        onClosed={onClosed}
      >
        <AnswerFields seminar={seminar} />
      </FormSheet>
    </ApiForm>
  );
}
