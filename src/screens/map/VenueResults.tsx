import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import type { MapCircle } from '../../platform/map';
import { getErrorText } from '../../services/api/error-text';
import { EmptyRadius } from './EmptyRadius';
import type { NearbyVenues } from './useNearbyVenues';
import { VenueList, VenueListSkeleton } from './VenueList';

interface VenueResultsProps {
  nearby: NearbyVenues;
  circle: MapCircle | null;
  onVenuePress: (venueId: string) => void;
  onRadiusChange: (radiusKm: number) => void;
  onShowAll: () => void;
}

/** The venue list, or the state that takes its place. */
export function VenueResults({
  nearby: { allVenues, venues, error, isFetching, refetch },
  circle,
  onVenuePress,
  ...emptyRadiusActions
}: VenueResultsProps) {
  const { t } = useTranslation();

  if (!allVenues) {
    return error ? (
      <ErrorState
        isCompact
        message={getErrorText(error, t)}
        onRetry={refetch}
        isRetrying={isFetching}
      />
    ) : (
      <VenueListSkeleton />
    );
  }
  if (allVenues.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={MapPinOff}
        title={t('map.noVenues.title')}
        message={t('map.noVenues.message')}
        action={{
          label: t('common.retry'),
          onPress: refetch,
          isLoading: isFetching,
        }}
      />
    );
  }
  if (circle && venues.length === 0) {
    return (
      <EmptyRadius
        allVenues={allVenues}
        circle={circle}
        {...emptyRadiusActions}
      />
    );
  }
  return (
    <VenueList
      venues={venues}
      radiusKm={circle?.radiusKm ?? null}
      onVenuePress={onVenuePress}
    />
  );
}
