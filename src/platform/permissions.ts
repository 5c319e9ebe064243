export type PermissionName = 'camera' | 'location' | 'notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never prompts. Android also reports a past refusal as `undetermined`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it; otherwise resolves at once. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
