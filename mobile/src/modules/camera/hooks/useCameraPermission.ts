import { useCallback, useEffect, useState } from 'react';
import type { Permission } from '@/device/permission';
import { useServices } from '@/hooks/useServices';
import { onForeground } from '@/services/foreground';

interface CameraPermission {
  /** Null until the user has answered. */
  permission: Permission | null;
  ask: () => void;
}

/** Asks for the camera at once, and looks again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, reportError } = useServices().device;
  const [permission, setPermission] = useState<Permission | null>(null);
  const ask = useCallback(() => {
    camera.requestPermission('camera').then(setPermission, reportError);
  }, [camera, reportError]);

  useEffect(() => {
    ask();
    return onForeground(() => camera.checkPermission('camera').then(setPermission, reportError));
  }, [ask, camera, reportError]);

  return { permission, ask };
}
