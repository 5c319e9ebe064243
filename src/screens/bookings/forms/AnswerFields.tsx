import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/RowGroup';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextArea } from '../../../components/forms/FormTextArea';
import fieldRules from '../../../services/api/generated/field-rules.json';
import type { SeminarSummary } from '../../../services/api/types';

export interface Answers {
  needsHotel: boolean;
  arrivePrevDay: boolean;
  note: string;
}

/** The hotel questions, which an online seminar does not ask, and the note. */
export function AnswerFields({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();

  return (
    <>
      {seminar.format === 'inPerson' && (
        <RowGroup>
          <FormSwitchRow
            name="needsHotel"
            label={t('bookings.sheet.needsHotel')}
          />
          <FormSwitchRow
            name="arrivePrevDay"
            label={t('bookings.sheet.arrivePrevDay')}
          />
        </RowGroup>
      )}
      <FormTextArea
        name="note"
        label={t('bookings.sheet.note')}
        placeholder={t('bookings.sheet.notePlaceholder')}
        characterLimit={fieldRules.BookingCreate.note.maxLength}
      />
    </>
  );
}
