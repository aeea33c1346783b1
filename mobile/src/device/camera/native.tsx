import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toPermission } from '../permission';
import type { CameraAdapter, ViewfinderProps } from './types';

const PERMISSIONS = {
  camera: {
    check: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

function Viewfinder({ facing, onError }: ViewfinderProps): ReactElement {
  return <CameraView mute facing={facing} onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export const nativeCamera: CameraAdapter = {
  checkPermission: async (recorder) => toPermission(await PERMISSIONS[recorder].check()),
  requestPermission: async (recorder) => toPermission(await PERMISSIONS[recorder].request()),
  Viewfinder,
};
