import { Platform } from 'react-native';
import Config from 'react-native-config';

const TILE_TIMEOUT_MS = 10_000;

/** Without a Google Maps key, Android's map view crashes even for Mapbox tiles. */
export function hasMapKeys(): boolean {
  return (
    Boolean(Config.MAPBOX_ACCESS_TOKEN) &&
    (Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY))
  );
}

export function buildTileUrl(isDark: boolean, tile = '{z}/{x}/{y}'): string {
  const style = isDark ? 'dark-v11' : 'light-v11';
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/${tile}@2x?access_token=${Config.MAPBOX_ACCESS_TOKEN}`;
}

/** UrlTile has no error event, so one tile is requested as a probe. */
export async function canLoadTiles(isDark: boolean): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TILE_TIMEOUT_MS);
  const response = await fetch(buildTileUrl(isDark, '0/0/0'), {
    signal: controller.signal,
  }).catch(() => null);
  clearTimeout(timer);
  return response?.ok ?? false;
}
