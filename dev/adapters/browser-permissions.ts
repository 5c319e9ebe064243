import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/platform/permissions';
import { createElement } from './system-ui';

type SimulatedPermission = PermissionName | 'calendar';

const simulatedPermissions: SimulatedPermission[] = [
  'camera',
  'location',
  'notifications',
  'calendar',
];

function getStorageKey(name: SimulatedPermission): string {
  return `preview.permission.${name}`;
}

export function getPermissionStatus(
  name: SimulatedPermission,
): PermissionStatus {
  const status = localStorage.getItem(getStorageKey(name));
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

/** The simulated user accepts every prompt that has not been refused before. */
export function requestPermission(
  name: SimulatedPermission,
): 'granted' | 'denied' {
  const status = getPermissionStatus(name) === 'denied' ? 'denied' : 'granted';
  localStorage.setItem(getStorageKey(name), status);
  return status;
}

function createPermissionSwitch(name: SimulatedPermission): HTMLElement {
  const checkbox = createElement('input', {
    type: 'checkbox',
    checked: getPermissionStatus(name) === 'granted',
  });
  checkbox.addEventListener('change', () =>
    localStorage.setItem(
      getStorageKey(name),
      checkbox.checked ? 'granted' : 'denied',
    ),
  );
  return createElement('label', {}, name, checkbox);
}

function showSettingsDialog(): void {
  const dialog = createElement(
    'dialog',
    { className: 'system-settings', ariaLabel: 'System settings' },
    createElement(
      'form',
      { method: 'dialog' },
      createElement('strong', {}, 'System settings'),
      ...simulatedPermissions.map(createPermissionSwitch),
      createElement('button', {}, 'Back to Gremio'),
    ),
  );
  dialog.addEventListener('close', () => {
    dialog.remove();
    // AppState then reports "active", as after returning from the Settings app.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  document.body.appendChild(dialog).showModal();
}

export const browserPermissions: Permissions = {
  check: async name => getPermissionStatus(name),
  request: async name => requestPermission(name),
  openSettings: async () => showSettingsDialog(),
};
