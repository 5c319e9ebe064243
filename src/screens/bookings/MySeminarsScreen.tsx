import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { SeminarListSkeleton } from '../../components/cards/SeminarListSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabHeader } from '../../components/layout/TabHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { SignedOutState } from '../../components/states/SignedOutState';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useToast } from '../../components/states/Toast';
import { useMyBookings } from '../../hooks/useAccountQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { TabScreenProps } from '../../navigation/routes';
import { getErrorText } from '../../services/api/error-text';
import { radii, sizes } from '../../themes/metrics';
import { BookingSegments } from './BookingSegments';

export function MySeminarsScreen({
  navigation,
  route,
}: TabScreenProps<'MySeminars'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const { bookings, ...query } = useMyBookings();

  async function refreshBookings() {
    const result = await query.refetch();
    if (result.error) {
      showToast({ message: getErrorText(result.error, t) });
    }
  }

  const placeholder = isSignedIn ? (
    <QueryPlaceholder query={query} skeleton={<SegmentsSkeleton />} />
  ) : (
    <SignedOutState
      icon={CalendarCheck}
      title={t('bookings.signedOut.title')}
      message={t('bookings.signedOut.message')}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.MySeminars')} />
      <OfflineBanner updatedAt={query.fulfilledTimeStamp} isInset />
      {bookings ? (
        <BookingSegments
          bookings={bookings}
          selection={route.params}
          onSelect={navigation.replaceParams}
          onRefresh={refreshBookings}
        />
      ) : (
        <ScreenScrollView>{placeholder}</ScreenScrollView>
      )}
    </Screen>
  );
}

function SegmentsSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      </Skeleton>
      <SeminarListSkeleton cardCount={3} />
    </>
  );
}
