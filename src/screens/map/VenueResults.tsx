import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import type { MapCircle } from '../../platform/map';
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
  nearby: { allVenues, venues, ...query },
  circle,
  onVenuePress,
  ...emptyRadiusActions
}: VenueResultsProps) {
  const { t } = useTranslation();

  if (!allVenues) {
    return (
      <QueryPlaceholder
        isCompact
        query={query}
        skeleton={<VenueListSkeleton />}
      />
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
          onPress: query.refetch,
          isLoading: query.isFetching,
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
