/** WGS 84 degrees, with the field names of the API's venues. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geolocation {
  /**
   * Needs the `location` permission and never prompts for it.
   * Resolves to null when location services are off or the lookup times out.
   */
  getCurrentPosition(): Promise<Coordinates | null>;
}
