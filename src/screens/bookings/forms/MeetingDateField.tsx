import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '../../../components/cards/MenuRow';
import { RowGroup } from '../../../components/cards/RowGroup';
import { getVisibleError } from '../../../components/forms/field-error';
import { FieldMessage } from '../../../components/inputs/FieldMessage';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../platform/ServicesProvider';
import { spacing } from '../../../themes/metrics';
import { toBerlinDate } from '../../../utils/berlin-time';
import { formatDate } from '../../../utils/date-format';

export function MeetingDateField({
  seminarStartAt,
}: {
  seminarStartAt: string;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const { input, meta } = useField<string | null>('meetingDate');
  const [isPicking, setIsPicking] = useState(false);
  const label = t('bookings.documents.details.meetingDate');
  // The resolution must precede the seminar.
  const latestDate = toBerlinDate(seminarStartAt);
  const defaultDate = toBerlinDate(
    Math.min(Date.now(), Date.parse(seminarStartAt)),
  );

  function setDate(date: string | null) {
    input.onChange(date);
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <RowGroup>
        <MenuRow
          icon={Calendar}
          label={label}
          value={
            input.value
              ? formatDate(input.value, language)
              : t('bookings.documents.details.noDate')
          }
          onPress={() => setIsPicking(!isPicking)}
        />
        {input.value ? (
          <MenuRow
            variant="action"
            icon={CalendarOff}
            label={t('bookings.documents.details.removeDate')}
            onPress={() => setDate(null)}
          />
        ) : null}
      </RowGroup>
      {isPicking && (
        <DatePicker
          accessibilityLabel={label}
          value={input.value || defaultDate}
          maximumDate={latestDate}
          onChange={setDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {meta.submitError && <FieldMessage error={getVisibleError(meta)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
