import { useTranslation } from 'react-i18next';

import type { SeminarSummary } from '../../services/api/types';
import {
  availabilityTones,
  getAvailability,
} from '../../services/catalogue/availability';
import { Chip } from './Chip';

export function AvailabilityChip({ seminar }: { seminar: SeminarSummary }) {
  const { t } = useTranslation();
  const availability = getAvailability(seminar);

  return (
    <Chip
      tone={availabilityTones[availability]}
      label={t(`common.availability.${availability}`, {
        count: seminar.freePlaces,
      })}
    />
  );
}
