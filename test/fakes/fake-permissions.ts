import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/permissions';

/** A prompt is accepted; assign `statuses.camera = 'denied'` to refuse it. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'undetermined',
    location: 'undetermined',
    notifications: 'undetermined',
  };
  return {
    statuses,
    check: jest.fn(async (name: PermissionName) => statuses[name]),
    request: jest.fn(async (name: PermissionName) => {
      const status = statuses[name] === 'denied' ? 'denied' : 'granted';
      statuses[name] = status;
      return status;
    }),
    openSettings: jest.fn(async () => {}),
  };
}
