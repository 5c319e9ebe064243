import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/cards/Chip';
import { ChipRow } from '../../../components/cards/ChipRow';
import { FactRow } from '../../../components/cards/FactRow';
import type { IconGlyph } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Booking, SeminarSummary } from '../../../services/api/types';
import {
  availabilityTones,
  getAvailability,
  isOver,
  type Availability,
} from '../../../services/catalogue/availability';
import {
  formatFee,
  formatLocation,
  formatStartAndEnd,
  labelTimeZone,
} from '../../../services/catalogue/seminar-texts';
import { spacing } from '../../../themes/metrics';
import { formatLongDateRange } from '../../../utils/date-format';

const availabilityIcons: Record<Availability, IconGlyph> = {
  free: Users,
  few: Users,
  full: Users,
  started: History,
  past: History,
  cancelled: CalendarX,
};

interface SeminarFactsProps {
  seminar: SeminarSummary;
  booking: Booking | undefined;
}

export function SeminarFacts({ seminar, booking }: SeminarFactsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const availability = getAvailability(seminar);
  const isOnline = seminar.format === 'online';

  function describeLocation() {
    if (!isOnline) {
      return seminar.hotelName ?? undefined;
    }
    if (isOver(seminar) || booking?.onlineLink) {
      return undefined;
    }
    return t(
      booking?.status === 'booked'
        ? 'seminar.onlineLink.pending'
        : 'seminar.onlineLink.afterConfirmation',
    );
  }

  return (
    <View style={styles.facts}>
      <ChipRow>
        <Chip tone="success" label={seminar.topicName} />
        <Chip label={t(`common.formats.${seminar.format}`)} />
      </ChipRow>
      <Text role="heading" variant="title">
        {seminar.title}
      </Text>
      <FactRow
        icon={Calendar}
        label={formatLongDateRange(seminar, language)}
        description={labelTimeZone(
          formatStartAndEnd(seminar, t),
          seminar.startAt,
          t,
        )}
      />
      <FactRow
        icon={isOnline ? Video : MapPin}
        label={formatLocation(seminar, t)}
        description={describeLocation()}
      />
      <FactRow
        icon={availabilityIcons[availability]}
        tone={availabilityTones[availability]}
        label={
          availability === 'free' || availability === 'few'
            ? t('seminar.freePlaces', {
                free: seminar.freePlaces,
                capacity: seminar.capacity,
              })
            : t(`common.availability.${availability}`)
        }
        description={
          isOver(seminar) ? undefined : formatFee(seminar, language, t)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
});
