import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { MapCircle } from '../../platform/map';
import type { Venue } from '../../services/api/types';
import { findWithinRadius } from '../../services/geo/distance';
import { radiusOptionsKm, roundDistanceKm } from './radius';

interface EmptyRadiusProps {
  allVenues: Venue[];
  circle: MapCircle;
  onRadiusChange: (radiusKm: number) => void;
  onShowAll: () => void;
}

/** Names the nearest venue and offers the smallest radius that reaches it. */
export function EmptyRadius({
  allVenues,
  circle,
  onRadiusChange,
  onShowAll,
}: EmptyRadiusProps) {
  const { t } = useTranslation();
  const title = t('map.emptyRadius.title', { radiusKm: circle.radiusKm });
  useAnnouncement(title);

  const [nearest] = findWithinRadius(allVenues, {
    center: circle.center,
    radiusKm: Infinity,
  });
  if (!nearest) {
    return null;
  }
  const radiusKm = radiusOptionsKm.find(option => option >= nearest.distanceKm);

  return (
    <EmptyState
      isCompact
      icon={MapPinOff}
      title={title}
      message={t('map.emptyRadius.message', {
        city: nearest.city,
        distanceKm: Math.max(
          roundDistanceKm(nearest.distanceKm),
          // 25.3 km must not read as if it were within 25 km.
          circle.radiusKm + 1,
        ),
      })}
      action={
        radiusKm
          ? {
              label: t('map.emptyRadius.widen', { radiusKm }),
              onPress: () => onRadiusChange(radiusKm),
            }
          : { label: t('map.emptyRadius.showAll'), onPress: onShowAll }
      }
    />
  );
}
