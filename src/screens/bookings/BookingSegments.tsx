import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { UnverifiedEmailBanner } from '../../components/states/UnverifiedEmailBanner';
import { useSeminarSubscription } from '../../hooks/useSeminarSubscription';
import type { TabParamList } from '../../navigation/routes';
import type { Booking } from '../../services/api/types';
import { isActive } from '../../services/bookings/booking-rules';
import {
  countSegmentBookings,
  getInitialSegment,
  getSegment,
  listSegmentBookings,
  segments,
} from '../../services/bookings/segments';
import { screenMargin, spacing } from '../../themes/metrics';
import { BookingOptions } from './actions/BookingOptions';
import { BookingRow } from './BookingRow';
import { EmptySegment } from './EmptySegment';
import { useFollowFirmBooking } from './useFollowFirmBooking';
import { useStatusAnnouncements } from './useStatusAnnouncements';

type Selection = NonNullable<TabParamList['MySeminars']>;

interface BookingSegmentsProps {
  bookings: Booking[];
  selection: Selection | undefined;
  onSelect: (selection: Selection) => void;
  onRefresh: () => PromiseLike<unknown>;
}

export function BookingSegments({
  bookings,
  selection,
  onSelect,
  onRefresh,
}: BookingSegmentsProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Booking>>(null);
  // Held in state, so that a live event never switches the segment under the user.
  const [initialSegment] = useState(() => getInitialSegment(bookings));
  const [optionsBookingId, setOptionsBookingId] = useState<string>();
  useSeminarSubscription(bookings.filter(isActive).map(row => row.seminar.id));
  useStatusAnnouncements(bookings);
  useScrollToTop(listRef);

  const segment = selection?.segment ?? initialSegment;
  const rows = listSegmentBookings(bookings, segment);
  const optionsBooking = bookings.find(({ id }) => id === optionsBookingId);
  const refreshControl = <PullToRefresh onRefresh={onRefresh} />;

  const showBooking = useCallback(
    (booking: Booking) =>
      onSelect({ segment: getSegment(booking), bookingId: booking.id }),
    [onSelect],
  );
  useFollowFirmBooking(bookings, showBooking);

  function scrollToSelectedBooking() {
    const index = rows.findIndex(({ id }) => id === selection?.bookingId);
    if (index > 0) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

  const segmentOptions = segments.map(value => {
    const name = t(`bookings.segments.${value}`);
    const count = countSegmentBookings(bookings, value);
    return { value, label: count > 0 ? `${name} · ${count}` : name };
  });

  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          accessibilityLabel={t('bookings.segments.label')}
          options={segmentOptions}
          value={segment}
          onChange={value => onSelect({ segment: value })}
        />
      </View>
      {rows.length === 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          <UnverifiedEmailBanner />
          <EmptySegment segment={bookings.length > 0 ? segment : undefined} />
        </ScreenScrollView>
      ) : (
        <FlashList
          key={`${segment}-${selection?.bookingId}`}
          ref={listRef}
          data={rows}
          keyExtractor={booking => booking.id}
          renderItem={({ item }) => (
            <BookingRow
              booking={item}
              onBooked={showBooking}
              onShowOptions={setOptionsBookingId}
            />
          )}
          ListHeaderComponent={<UnverifiedEmailBanner style={styles.banner} />}
          onLoad={scrollToSelectedBooking}
          // Otherwise a row that arrives at the top would stay out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
        />
      )}
      {optionsBooking && (
        <BookingOptions
          booking={optionsBooking}
          onClosed={() => setOptionsBookingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  banner: { marginBottom: spacing.md },
  list: { paddingHorizontal: screenMargin, paddingBottom: spacing.xs },
});
