import { useEffect, useState } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import type { PermissionStatus } from '../../platform/permissions';
import { useServices } from '../../platform/ServicesProvider';

/** Asks once, and checks again whenever the user returns from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    permissions.request('camera').then(setStatus);
  }, [permissions]);

  useEffect(() => {
    if (isAppActive && status === 'denied') {
      // Android reports a refusal as `undetermined`, so only a grant changes the status.
      permissions
        .check('camera')
        .then(result => result === 'granted' && setStatus(result));
    }
  }, [isAppActive, permissions, status]);

  return status;
}
