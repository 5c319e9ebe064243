import { useTranslation } from 'react-i18next';

import { ApiForm } from '../../../components/forms/ApiForm';
import { FormTextArea } from '../../../components/forms/FormTextArea';
import { Text } from '../../../components/text/Text';
import fieldRules from '../../../services/api/generated/field-rules.json';
import type { Booking } from '../../../services/api/types';
import { FormSheet } from './FormSheet';
import { MeetingDateField } from './MeetingDateField';
import { useSaveChanges } from './useSaveChanges';

interface DocumentDetailsSheetProps {
  booking: Booking;
  asksMeetingDate: boolean;
  onClosed: () => void;
}

export function DocumentDetailsSheet({
  booking,
  asksMeetingDate,
  onClosed,
}: DocumentDetailsSheetProps) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges(booking.id);

  return (
    <ApiForm
      schemaName="BookingUpdate"
      initialValues={{
        meetingDate: booking.meetingDate,
        necessityReason: booking.necessityReason ?? '',
      }}
      onSubmit={saveChanges}
    >
      <FormSheet
        title={t('bookings.documents.details.title')}
        onClosed={onClosed}
      >
        <Text color="textSecondary">
          {t('bookings.documents.details.message')}
        </Text>
        {asksMeetingDate && (
          <MeetingDateField seminarStartAt={booking.seminar.startAt} />
        )}
        <FormTextArea
          name="necessityReason"
          label={t('bookings.documents.details.necessityReason')}
          placeholder={t('bookings.documents.details.necessityPlaceholder')}
          characterLimit={fieldRules.BookingUpdate.necessityReason.maxLength}
        />
      </FormSheet>
    </ApiForm>
  );
}
