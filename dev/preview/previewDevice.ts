import { randomUUID } from 'expo-crypto';
import type { Device } from '@/device/device';
import { previewCamera } from './camera';
import { previewCompass } from './compass';
import { PreviewDatePicker } from './DatePicker';
import { previewFiles } from './files';
import { previewKeepAwake } from './keepAwake';
import { previewLocation } from './location';
import { previewMap } from './map';
import { previewNetwork } from './network';
import { previewNotifications } from './notifications';
import { previewPhotos } from './photos';
import { previewSpeech } from './speech';
import { previewTracking } from './tracking';
import { previewSecrets, previewStorage } from './storage';
import { previewVideo } from './video';
import { previewWebrtc } from './webrtc';

declare global {
  interface Window {
    /** Lets one build of the preview serve any number of test servers. */
    musterApiUrl?: string;
  }
}

export const previewDevice: Device = {
  apiUrl: window.musterApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  modelName: 'Browser preview',
  languageTags: () => navigator.languages,
  randomId: randomUUID,
  reportError: console.error,
  DatePicker: PreviewDatePicker,
  storage: previewStorage,
  camera: previewCamera,
  compass: previewCompass,
  files: previewFiles,
  keepAwake: previewKeepAwake,
  location: previewLocation,
  map: previewMap,
  network: previewNetwork,
  notifications: previewNotifications,
  photos: previewPhotos,
  secrets: previewSecrets,
  speech: previewSpeech,
  tracking: previewTracking,
  video: previewVideo,
  webrtc: previewWebrtc,
};
