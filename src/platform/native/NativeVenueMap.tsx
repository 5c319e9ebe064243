import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  type Region,
  UrlTile,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import type { Coordinates } from '../geolocation';
import type { VenueMapProps } from '../map';
import { getMapBounds, type MapBounds } from '../map-bounds';
import { MapPinBadge } from '../MapPinBadge';
import { MapAttribution } from './MapAttribution';
import { buildTileUrl, canLoadTiles } from './mapbox';

const CIRCLE_FILL_ALPHA = '29';
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const FRAME_PADDING = {
  top: spacing.lg,
  right: spacing.lg,
  bottom: spacing.lg,
  left: spacing.lg,
};

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ southWest, northEast }: MapBounds): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

export function NativeVenueMap(props: VenueMapProps) {
  const { pins, circle, insets, onPinPress } = props;
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const bounds = getMapBounds(circle);
  const scheme = isDark ? 'dark' : 'light';

  const reportTileError = useEffectEvent(props.onTileError);
  useEffect(() => {
    void canLoadTiles(isDark).then(canLoad => canLoad || reportTileError());
  }, [isDark]);

  const frameBounds = useEffectEvent(() =>
    mapRef.current?.fitToCoordinates(
      [bounds.southWest, bounds.northEast].map(toLatLng),
      { edgePadding: FRAME_PADDING, animated: !isMotionReduced },
    ),
  );
  // Depends on the values, so that an equal circle does not undo the user's panning.
  useEffect(() => {
    if (isReady) {
      frameBounds();
    }
  }, [isReady, circle?.center.lat, circle?.center.lng, circle?.radiusKm]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(bounds)}
        // iOS hides its base map through shouldReplaceMapContent instead.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
      >
        <UrlTile
          key={scheme}
          urlTemplate={buildTileUrl(isDark)}
          tileSize={256}
          zIndex={-1}
          shouldReplaceMapContent
        />
        {circle && (
          <Circle
            // iOS stacks overlays in the order of adding, so it follows the tiles.
            key={`circle-${scheme}`}
            center={toLatLng(circle.center)}
            radius={circle.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={colors.primary + CIRCLE_FILL_ALPHA}
          />
        )}
        {pins.map(pin => (
          <Marker
            // An untracked marker is redrawn only when it is remounted.
            key={`${pin.id}-${pin.seminarCount}-${scheme}`}
            tracksViewChanges={false}
            coordinate={toLatLng(pin)}
            anchor={MARKER_ANCHOR}
            accessibilityRole="button"
            accessibilityLabel={pin.accessibilityLabel}
            onPress={() => onPinPress(pin.id)}
          >
            <MapPinBadge seminarCount={pin.seminarCount} />
          </Marker>
        ))}
      </MapView>
      <MapAttribution bottom={insets.bottom} />
    </View>
  );
}
