import { useMemo } from 'react';

import { useLanguage } from '../../hooks/useLanguage';
import type { MapCircle } from '../../platform/map';
import { useGetVenuesQuery } from '../../services/api/catalogue-api';
import type { Venue } from '../../services/api/types';
import { findWithinRadius } from '../../services/geo/distance';

export interface NearbyVenues {
  /** Undefined until the first response. */
  allVenues: Venue[] | undefined;
  /** Those inside the circle, nearest first; without a circle, all of them by name. */
  venues: (Venue & { distanceKm?: number })[];
  error: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

export function useNearbyVenues(circle: MapCircle | null): NearbyVenues {
  const language = useLanguage();
  const { data, error, isFetching, fulfilledTimeStamp, refetch } =
    useGetVenuesQuery();
  const venues = useMemo(() => {
    if (circle) {
      return findWithinRadius(data ?? [], circle);
    }
    const { compare } = new Intl.Collator(language);
    return [...(data ?? [])].sort((first, second) =>
      compare(first.city, second.city),
    );
  }, [data, circle, language]);

  return {
    allVenues: data,
    venues,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  };
}
