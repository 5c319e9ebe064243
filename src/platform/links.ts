import type { Unsubscribe } from './subscription';

/** Each method resolves to false when no installed app handles the request. */
export interface ExternalLinks {
  /** Opens `http:`, `https:` and `mailto:` URLs; false for any other scheme. */
  openUrl(url: string): Promise<boolean>;
  /** Accepts a number as printed, such as `+49 (0)40 / 123-45`. */
  dialPhoneNumber(phoneNumber: string): Promise<boolean>;
  /** Opens the maps app at a one-line address. */
  navigateToAddress(address: string): Promise<boolean>;
}

/** Incoming `gremio://` and `https://` links. */
export interface DeepLinks {
  /** The link that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}
