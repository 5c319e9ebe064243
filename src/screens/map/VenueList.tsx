import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/cards/Row';
import { RowGroup } from '../../components/cards/RowGroup';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Venue } from '../../services/api/types';
import { spacing } from '../../themes/metrics';
import { roundDistanceKm } from './radius';
import type { NearbyVenues } from './useNearbyVenues';

interface VenueListProps {
  venues: NearbyVenues['venues'];
  /** Null while no centre is chosen. */
  radiusKm: number | null;
  onVenuePress: (venueId: string) => void;
}

export function formatSeminarCount(venue: Venue, t: TFunction): string {
  return t('common.seminarCount', { count: venue.upcomingSeminarCount });
}

export function VenueList({ venues, radiusKm, onVenuePress }: VenueListProps) {
  const { t } = useTranslation();
  const summary = radiusKm
    ? t('map.venueCount', { count: venues.length, radiusKm })
    : undefined;
  useAnnouncement(summary);

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {summary ?? t('map.noCenter')}
      </Text>
      <RowGroup role="group" aria-label={t('map.venues')}>
        {venues.map(venue => (
          <Row
            key={venue.id}
            label={venue.city}
            description={formatSeminarCount(venue, t)}
            trailing={
              <>
                {venue.distanceKm !== undefined && (
                  <Text variant="bodyStrong">
                    {t('map.distance', {
                      distanceKm: roundDistanceKm(venue.distanceKm),
                    })}
                  </Text>
                )}
                <Icon glyph={ChevronRight} color="textSecondary" size={18} />
              </>
            }
            onPress={() => onVenuePress(venue.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function VenueListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={18} />
      <RowGroup>
        {[0, 1, 2, 3].map(index => (
          <View key={index} style={styles.skeletonRow}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="25%" height={12} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
