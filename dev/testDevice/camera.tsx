import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraAdapter, Recorder, ViewfinderProps } from '@/device/camera/types';
import type { Permission } from '@/device/permission';

export interface TestCamera extends CameraAdapter {
  permissions: Record<Recorder, Permission>;
  /** What the user will answer to the system's prompt. */
  answer: Permission;
  isOpen: () => boolean;
}

export function createTestCamera(): TestCamera {
  const viewfinders = new Set<symbol>();

  function Viewfinder({ facing }: ViewfinderProps): ReactElement {
    useEffect(() => {
      const viewfinder = Symbol();
      viewfinders.add(viewfinder);
      return () => void viewfinders.delete(viewfinder);
    }, []);
    return <View testID={`${facing} viewfinder`} />;
  }

  const camera: TestCamera = {
    permissions: { camera: 'askable', microphone: 'askable' },
    answer: 'granted',
    isOpen: () => viewfinders.size > 0,
    checkPermission: async (recorder) => camera.permissions[recorder],
    async requestPermission(recorder) {
      if (camera.permissions[recorder] === 'askable') camera.permissions[recorder] = camera.answer;
      return camera.permissions[recorder];
    },
    Viewfinder,
  };
  return camera;
}
