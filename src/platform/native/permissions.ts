import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '../permissions';

const SYSTEM_PERMISSIONS: Record<'camera' | 'location', Permission> =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      };

// The library's "denied" means that the system can still prompt.
const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export const nativePermissions: Permissions = {
  async check(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(SYSTEM_PERMISSIONS[name]);
    return STATUSES[status];
  },
  async request(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(SYSTEM_PERMISSIONS[name]);
    return STATUSES[status] === 'granted' ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
};
