import Cigarette from 'lucide-react-native/icons/cigarette';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { FormRadioGroup } from '../../components/forms/FormRadioGroup';
import { FormSwitchRow } from '../../components/forms/FormSwitchRow';
import { FormTextArea } from '../../components/forms/FormTextArea';
import fieldRules from '../../services/api/generated/field-rules.json';
import type { Schemas } from '../../services/api/types';

const rooms: Schemas['HotelRoom'][] = ['single', 'double'];

export function HotelFields() {
  const { t } = useTranslation();

  return (
    <>
      <FormRadioGroup
        name="hotelRoom"
        label={t('profile.hotel.room')}
        options={rooms.map(room => ({
          value: room,
          label: t(`profile.hotel.rooms.${room}`),
        }))}
      />
      <Card>
        <FormSwitchRow
          name="hotelSmoking"
          icon={Cigarette}
          label={t('profile.hotel.smoking')}
        />
      </Card>
      <FormTextArea
        name="hotelNotes"
        label={t('profile.hotel.notes')}
        placeholder={t('profile.hotel.notesPlaceholder')}
        characterLimit={fieldRules.ProfileUpdate.hotelNotes.maxLength}
      />
    </>
  );
}
