export interface Configuration {
  /** Origin of the API, the socket and shared links, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
}
