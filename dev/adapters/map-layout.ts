import { geoCircle, geoMercator, geoPath } from 'd3-geo';
import type { GeoProjection } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlasJson from 'world-atlas/countries-50m.json?raw';

import type { MapPin, VenueMapProps } from '../../src/platform/map';
import { getMapBounds } from '../../src/platform/map-bounds';
import { MAP_PIN_SIZE } from '../../src/platform/MapPinBadge';

const EARTH_RADIUS_KM = 6371;
const FRAME_MARGIN = 16;
const SEPARATION_ROUND_COUNT = 30;
// ISO 3166-1 numeric codes.
const GERMANY_ID = '276';
const neighbourIds = [
  ...['040', '056', '203', '208', '250', '442', '528', '616', '756'],
  ...['191', '348', '380', '438', '703', '705', '752', '826'],
];

export interface MapSize {
  width: number;
  height: number;
}

interface PositionedPin extends MapPin {
  x: number;
  y: number;
}

type MapContent = Pick<VenueMapProps, 'pins' | 'circle' | 'insets'>;

const world: Topology<{ countries: GeometryCollection }> =
  JSON.parse(worldAtlasJson);

function getCountries(ids: string[]) {
  const { countries } = world.objects;
  const geometries = countries.geometries.filter(({ id }) =>
    ids.includes(String(id)),
  );
  return feature(world, { ...countries, geometries });
}

function createProjection(
  { circle, insets }: MapContent,
  { width, height }: MapSize,
): GeoProjection {
  const { southWest, northEast } = getMapBounds(circle);
  return geoMercator().fitExtent(
    [
      [FRAME_MARGIN, insets.top + FRAME_MARGIN],
      [width - FRAME_MARGIN, height - insets.bottom - FRAME_MARGIN],
    ],
    {
      type: 'MultiPoint',
      coordinates: [southWest, northEast].map(({ lat, lng }) => [lng, lat]),
    },
  );
}

/** This map has no zoom, so overlapping pins move apart to stay pressable. */
function separatePins(pins: PositionedPin[]): void {
  pins.forEach((pin, index) => {
    for (const other of pins.slice(index + 1)) {
      const [deltaX, deltaY] = [other.x - pin.x, other.y - pin.y];
      const shift = Math.max(0, MAP_PIN_SIZE - Math.hypot(deltaX, deltaY)) / 2;
      const angle = Math.atan2(deltaY, deltaX);
      pin.x -= shift * Math.cos(angle);
      pin.y -= shift * Math.sin(angle);
      other.x += shift * Math.cos(angle);
      other.y += shift * Math.sin(angle);
    }
  });
}

/** Projects the countries and the circle to SVG paths and the pins to pixels. */
export function layOutMap(content: MapContent, size: MapSize) {
  const projection = createProjection(content, size);
  const toPath = geoPath(projection);
  const pins = content.pins.map(pin => {
    const [x, y] = projection([pin.lng, pin.lat]) ?? [0, 0];
    return { ...pin, x, y };
  });
  for (let round = 0; round < SEPARATION_ROUND_COUNT; round++) {
    separatePins(pins);
  }
  const { circle } = content;
  const circleShape =
    circle &&
    geoCircle()
      .center([circle.center.lng, circle.center.lat])
      .radius(((circle.radiusKm / EARTH_RADIUS_KM) * 180) / Math.PI)
      .precision(2)();

  return {
    germanyPath: toPath(getCountries([GERMANY_ID])) ?? '',
    neighboursPath: toPath(getCountries(neighbourIds)) ?? '',
    circlePath: (circleShape && toPath(circleShape)) ?? '',
    // A focused pin outside the frame would scroll the whole map.
    pins: pins.filter(
      ({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height,
    ),
  };
}
