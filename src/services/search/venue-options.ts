import { foldText } from '../../utils/text-folding';
import type { Venue } from '../api/types';

/** Returns the city, with the postcode when `allVenues` has another venue there. */
export function formatVenueName(
  venue: Venue,
  allVenues: readonly Venue[],
): string {
  const isAmbiguous = allVenues.some(
    other => other.city === venue.city && other.id !== venue.id,
  );
  return isAmbiguous ? `${venue.city} (${venue.postcode})` : venue.city;
}

/** Matches each word of `text` against the city, ignoring umlaut spelling, or the start of the postcode. */
export function filterVenues(venues: readonly Venue[], text: string): Venue[] {
  const words = foldText(text).split(' ');
  return venues.filter(venue =>
    words.every(
      word =>
        foldText(venue.city).includes(word) || venue.postcode.startsWith(word),
    ),
  );
}
