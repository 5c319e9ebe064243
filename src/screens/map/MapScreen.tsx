import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Banner } from '../../components/states/Banner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { TabScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesProvider';
import { useAppDispatch } from '../../redux/hooks';
import { searchRestrictedToVenue } from '../../redux/slices/search-slice';
import { radii, screenMargin, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme';
import { CenterControls } from './CenterControls';
import { MapArea } from './MapArea';
import { DEFAULT_RADIUS_KM, radiusOptionsKm } from './radius';
import { useNearbyVenues } from './useNearbyVenues';
import { useSearchCenter } from './useSearchCenter';
import { VenueResults } from './VenueResults';

export function MapScreen({ navigation }: TabScreenProps<'Map'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isMapAvailable = useServices().VenueMap !== null;
  const center = useSearchCenter();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const circle = useMemo(
    () => center.coordinates && { center: center.coordinates, radiusKm },
    [center.coordinates, radiusKm],
  );
  const nearby = useNearbyVenues(circle);

  const [hasTileError, setHasTileError] = useState(false);
  const handleTileError = useCallback(() => setHasTileError(true), []);
  const isMapVisible = isMapAvailable && !hasTileError;
  // The cleanup runs when the connection returns, and tries the tiles again.
  useEffect(
    () => (isOffline ? () => setHasTileError(false) : undefined),
    [isOffline],
  );

  function openVenueSearch(venueId: string) {
    dispatch(searchRestrictedToVenue(venueId));
    navigation.navigate('Search');
  }

  return (
    <Screen isFullBleed>
      <MapArea
        venues={nearby.venues}
        circle={circle}
        isMapVisible={isMapVisible}
        onPinPress={openVenueSearch}
        onTileError={handleTileError}
      >
        <CenterControls center={center} isFloating={isMapVisible} />
      </MapArea>
      <View style={[styles.panel, isMapVisible && styles.raisedPanel]}>
        {(nearby.allVenues || !nearby.error) && (
          <View style={styles.radius}>
            <SegmentedControl
              accessibilityLabel={t('map.radius')}
              options={radiusOptionsKm.map(distanceKm => ({
                value: distanceKm,
                label: t('map.distance', { distanceKm }),
              }))}
              value={radiusKm}
              onChange={setRadiusKm}
            />
          </View>
        )}
        <ScreenScrollView
          // A new search starts at its nearest venue, not at the old scroll offset.
          key={JSON.stringify(circle)}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
          refreshControl={<PullToRefresh onRefresh={nearby.refetch} />}
        >
          {nearby.allVenues && (
            <OfflineBanner updatedAt={nearby.fulfilledTimeStamp} />
          )}
          {!isMapAvailable && (
            <Banner tone="neutral" icon={Info} message={t('map.unavailable')} />
          )}
          {hasTileError && !isOffline && (
            <Banner
              tone="warning"
              icon={Info}
              message={t('map.tilesFailed')}
              action={{
                label: t('common.retry'),
                onPress: () => setHasTileError(false),
              }}
            />
          )}
          {center.postcodeLocation?.isApproximate && (
            <Banner
              tone="info"
              icon={Info}
              message={t('map.approximate', {
                placeName: center.postcodeLocation.placeName,
              })}
            />
          )}
          <VenueResults
            nearby={nearby}
            circle={circle}
            onVenuePress={openVenueSearch}
            onRadiusChange={setRadiusKm}
            onShowAll={() => center.changePostcode('')}
          />
        </ScreenScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { flex: 1, backgroundColor: colors.background },
  raisedPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.12)',
  },
  radius: {
    paddingHorizontal: screenMargin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  results: { gap: spacing.md, paddingBottom: spacing.lg },
}));
