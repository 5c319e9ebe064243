export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference, such as `['de', 'en']`. */
  getLanguageCodes(): string[];
}
