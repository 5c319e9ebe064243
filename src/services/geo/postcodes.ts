// Metro's inline requires evaluate this module, and so the data, at the first lookup.
import postcodeData from '../../../data/postcodes.json';
import type { Coordinates } from '../../platform/geolocation';

export const POSTCODE_LENGTH = 5;
const PREFIX_LENGTH = 3;
const recordsByPrefix: Record<string, string> = postcodeData;

export interface PostcodeLocation extends Coordinates {
  placeName: string;
  /** The postcode is not in the data, and this is the location of a neighbouring one. */
  isApproximate: boolean;
}

/**
 * Returns the centroid of `postcode`, or of the numerically closest postcode with the same
 * first three digits. Returns null if there is none, or if `postcode` is not five digits.
 */
export function findPostcodeLocation(
  postcode: string,
): PostcodeLocation | null {
  if (postcode.length !== POSTCODE_LENGTH || /\D/.test(postcode)) {
    return null;
  }
  const records = recordsByPrefix[postcode.slice(0, PREFIX_LENGTH)];
  if (!records) {
    return null;
  }

  const requestedSuffix = Number(postcode.slice(PREFIX_LENGTH));
  const { offset, ...location } = records
    .split('|')
    .map(record => {
      const [suffix, lat, lng, placeName = ''] = record.split(';');
      return {
        offset: Math.abs(Number(suffix) - requestedSuffix),
        lat: Number(lat),
        lng: Number(lng),
        placeName,
      };
    })
    .reduce((closest, candidate) =>
      candidate.offset < closest.offset ? candidate : closest,
    );
  return { ...location, isApproximate: offset > 0 };
}
