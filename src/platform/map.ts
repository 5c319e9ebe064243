import type { ComponentType } from 'react';

import type { Coordinates } from './geolocation';

export interface MapPin extends Coordinates {
  id: string;
  seminarCount: number;
  /** Such as "Cologne, 24 seminars". */
  accessibilityLabel: string;
}

export interface MapCircle {
  center: Coordinates;
  radiusKm: number;
}

export interface VenueMapProps {
  pins: MapPin[];
  /** The map frames this circle, or all of Germany when it is null. */
  circle: MapCircle | null;
  /** Points covered by the screen's overlays, which the framing avoids. */
  insets: { top: number; bottom: number };
  onPinPress: (pinId: string) => void;
  /** Called when the tiles do not load. Remount the map to retry. */
  onTileError: () => void;
}

/** Fills its parent and draws the attribution that its tiles require. */
export type VenueMapComponent = ComponentType<VenueMapProps>;
