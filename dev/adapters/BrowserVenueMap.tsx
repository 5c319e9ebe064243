import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { VenueMapProps } from '../../src/platform/map';
import { MAP_PIN_SIZE, MapPinBadge } from '../../src/platform/MapPinBadge';
import { useTheme } from '../../src/themes/theme';
import { layOutMap } from './map-layout';
import type { MapSize } from './map-layout';

const mapColors = {
  light: { sea: '#DFEBF3', land: '#EEF0EE', germany: '#FFF', line: '#CFD5D0' },
  dark: {
    sea: '#0A141B',
    land: '#121413',
    germany: '#222523',
    line: '#414642',
  },
};

export function BrowserVenueMap(props: VenueMapProps) {
  const { onTileError } = props;
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 });

  useEffect(() => {
    if (localStorage.getItem('preview.mapTiles') === 'failing') {
      onTileError();
    }
  }, [onTileError]);

  return (
    <View
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && <MapLayers {...props} size={size} />}
    </View>
  );
}

function MapLayers({ size, ...props }: VenueMapProps & { size: MapSize }) {
  const { colors, isDark } = useTheme();
  const { sea, land, germany, line } = mapColors[isDark ? 'dark' : 'light'];
  const layout = layOutMap(props, size);

  return (
    <>
      <svg width={size.width} height={size.height} aria-hidden>
        <rect width="100%" height="100%" fill={sea} />
        <g stroke={line} strokeLinejoin="round">
          <path d={layout.neighboursPath} fill={land} />
          <path d={layout.germanyPath} fill={germany} />
        </g>
        <path
          d={layout.circlePath}
          fill={colors.primary}
          fillOpacity={0.16}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </svg>
      {layout.pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          testID="map-pin"
          onPress={() => props.onPinPress(pin.id)}
          style={[styles.pin, { left: pin.x, top: pin.y }]}
        >
          <MapPinBadge seminarCount={pin.seminarCount} />
        </Pressable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    margin: -MAP_PIN_SIZE / 2,
    borderRadius: MAP_PIN_SIZE / 2,
  },
});
