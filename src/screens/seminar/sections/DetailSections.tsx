import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/text/Text';
import type { SeminarDetail } from '../../../services/api/types';
import { isOver } from '../../../services/catalogue/availability';
import { AgendaSection } from './AgendaSection';
import { HotelSection } from './HotelSection';
import { OtherDatesSection } from './OtherDatesSection';
import { SpeakersSection } from './SpeakersSection';
import { WeatherSection } from './WeatherSection';

interface DetailSectionsProps {
  seminar: SeminarDetail;
  hasBooking: boolean;
}

/** The public sections, led by what the user most likely came for. */
export function DetailSections({ seminar, hasBooking }: DetailSectionsProps) {
  const { t } = useTranslation();
  const { id, city, contentText, hotel } = seminar;
  const hasTravelAhead = hasBooking && !isOver(seminar);
  const needsAnotherDate = !hasBooking && isOver(seminar);

  const venue = seminar.format === 'inPerson' && (
    <>
      {hotel && <HotelSection hotel={hotel} />}
      {city && !isOver(seminar) && (
        <WeatherSection seminarId={id} city={city} />
      )}
    </>
  );
  const otherDates = (
    <OtherDatesSection
      title={t(isOver(seminar) ? 'seminar.currentDates' : 'seminar.otherDates')}
      seminars={seminar.alternativeSeminars}
    />
  );

  return (
    <>
      {hasTravelAhead && venue}
      {needsAnotherDate && otherDates}
      {contentText.trim() !== '' && (
        <Section title={t('seminar.content')}>
          <Text color="textSecondary" selectable>
            {contentText}
          </Text>
        </Section>
      )}
      <AgendaSection agendaText={seminar.agendaText} />
      {!hasTravelAhead && venue}
      <SpeakersSection speakers={seminar.speakers} />
      {!needsAnotherDate && otherDates}
    </>
  );
}
