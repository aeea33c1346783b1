import type { ComponentType } from 'react';
import type { Permission } from '../permission';

export type Facing = 'front' | 'back';
export type Recorder = 'camera' | 'microphone';

export interface ViewfinderProps {
  facing: Facing;
  /** The camera is missing, or another app holds it. */
  onError: () => void;
}

export interface CameraAdapter {
  checkPermission: (recorder: Recorder) => Promise<Permission>;
  requestPermission: (recorder: Recorder) => Promise<Permission>;
  /** Covers its parent, and holds the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
