export type CameraAdapter = object;
