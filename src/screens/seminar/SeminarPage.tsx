import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ActionBar } from '../../components/layout/ActionBar';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/states/Banner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { useMyBookings } from '../../hooks/useAccountQueries';
import { useLanguage } from '../../hooks/useLanguage';
import type { useSeminar } from '../../hooks/useSeminar';
import { useAppDispatch } from '../../redux/hooks';
import { api } from '../../services/api/api';
import type { SeminarSummary } from '../../services/api/types';
import { findSeminarBooking } from '../../services/bookings/booking-rules';
import { formatStatusHint } from '../../services/bookings/booking-texts';
import { isOver } from '../../services/catalogue/availability';
import { AddToCalendarButton } from '../bookings/actions/AddToCalendarButton';
import { BookingSheet } from '../bookings/forms/BookingSheet';
import { useStatusAnnouncements } from '../bookings/useStatusAnnouncements';
import { WatchlistButton } from '../watchlist/WatchlistButton';
import { BookingSections } from './sections/BookingSections';
import { DetailSections } from './sections/DetailSections';
import { SeminarFacts } from './sections/SeminarFacts';
import { SeminarActions } from './SeminarActions';
import { ProgrammeSkeleton } from './SeminarSkeletons';
import { ShareButton } from './ShareButton';
import { useBookingFlow } from './useBookingFlow';

interface SeminarPageProps {
  seminar: SeminarSummary;
  query: ReturnType<typeof useSeminar>;
}

/** Shows what `seminar` already tells, and the rest when `query` delivers it. */
export function SeminarPage({ seminar, query }: SeminarPageProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const { bookings } = useMyBookings();
  useStatusAnnouncements(bookings);
  const { detail } = query;
  const listedBooking = findSeminarBooking(bookings ?? [], seminar.id);
  const booking = listedBooking && { ...listedBooking, seminar };
  const currentBooking = booking?.status === 'cancelled' ? undefined : booking;
  const { intent, startBooking, finishBooking } = useBookingFlow({
    hasBooking: currentBooking !== undefined,
    onShowBooking: () => scrollViewRef.current?.scrollTo({ y: 0 }),
  });

  function refreshPage() {
    dispatch(
      api.util.invalidateTags(['Bookings', 'Media', 'Participants', 'Weather']),
    );
    return query.refetch();
  }

  return (
    <Screen>
      <StackHeader
        title={seminar.code}
        actions={
          <>
            <ShareButton seminar={seminar} />
            <WatchlistButton seminar={seminar} variant="muted" />
          </>
        }
      />
      <ScreenScrollView
        ref={scrollViewRef}
        refreshControl={<PullToRefresh onRefresh={refreshPage} />}
      >
        {booking?.status === 'cancelled' && (
          <Banner
            tone="danger"
            icon={CircleX}
            message={formatStatusHint(booking, language, t)}
          />
        )}
        <SeminarFacts seminar={seminar} booking={currentBooking} />
        {!isOver(seminar) && (
          <AddToCalendarButton
            variant="muted"
            source={{
              seminar,
              hotelAddress: detail?.hotel?.address ?? booking?.hotelAddress,
              onlineLink: booking?.onlineLink,
            }}
          />
        )}
        {currentBooking && <BookingSections booking={currentBooking} />}
        {detail ? (
          <DetailSections
            seminar={{ ...detail, ...seminar }}
            hasBooking={currentBooking !== undefined}
          />
        ) : (
          <QueryPlaceholder
            isCompact
            query={query}
            skeleton={<ProgrammeSkeleton />}
          />
        )}
      </ScreenScrollView>
      <ActionBar>
        <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
        <SeminarActions
          seminar={seminar}
          booking={currentBooking}
          nextSeminar={detail?.alternativeSeminars[0]}
          onStartBooking={startBooking}
        />
      </ActionBar>
      {intent && (
        <BookingSheet
          seminar={seminar}
          intent={intent}
          onClosed={finishBooking}
        />
      )}
    </Screen>
  );
}
