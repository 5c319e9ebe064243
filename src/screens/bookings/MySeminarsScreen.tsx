import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SeminarListSkeleton } from '../../components/cards/SeminarListSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useToast } from '../../components/states/Toast';
import { useMyBookings } from '../../hooks/useAccountQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { TabScreenProps } from '../../navigation/routes';
import { getErrorText } from '../../services/api/error-text';
import { radii, screenMargin, sizes, spacing } from '../../themes/metrics';
import { BookingSegments } from './BookingSegments';

export function MySeminarsScreen({
  navigation,
  route,
}: TabScreenProps<'MySeminars'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const { bookings, error, isFetching, fulfilledTimeStamp, refetch } =
    useMyBookings();

  async function refreshBookings() {
    const result = await refetch();
    if (result.error) {
      showToast({ message: getErrorText(result.error, t) });
    }
  }

  function renderPlaceholder() {
    if (!isSignedIn) {
      return (
        <EmptyState
          icon={CalendarCheck}
          title={t('bookings.signedOut.title')}
          message={t('bookings.signedOut.message')}
          action={{
            label: t('auth.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
          secondaryAction={{
            label: t('auth.createAccount'),
            onPress: () => navigation.navigate('Register'),
          }}
        />
      );
    }
    return error ? (
      <ErrorState
        message={getErrorText(error, t)}
        onRetry={refetch}
        isRetrying={isFetching}
      />
    ) : (
      <>
        <Skeleton>
          <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
        </Skeleton>
        <SeminarListSkeleton cardCount={3} />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.MySeminars')} />
      <OfflineBanner updatedAt={fulfilledTimeStamp} style={styles.banner} />
      {bookings ? (
        <BookingSegments
          bookings={bookings}
          selection={route.params}
          onSelect={navigation.replaceParams}
          onRefresh={refreshBookings}
        />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: screenMargin, marginBottom: spacing.md },
});
