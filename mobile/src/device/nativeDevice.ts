import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { nativeCamera } from './camera/native';
import { nativeCompass } from './compass/native';
import { reportError } from './crashReports';
import { NativeDatePicker } from './datePicker/native';
import type { Device } from './device';
import { nativeFiles } from './files/native';
import { nativeKeepAwake } from './keepAwake/native';
import { nativeLocation } from './location/native';
import { nativeMap } from './map/native';
import { nativeNetwork } from './network/native';
import { nativeNotifications } from './notifications/native';
import { nativePhotos } from './photos/native';
import { nativeSecrets } from './secrets/native';
import { nativeSpeech } from './speech/native';
import { nativeTracking } from './tracking/native';
import { nativeVideo } from './video/native';
import { nativeWebrtc } from './webrtc/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('This build has no server: set EXPO_PUBLIC_API_URL and build again.');

export const nativeDevice: Device = {
  apiUrl,
  modelName: modelName ?? '',
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  randomId: randomUUID,
  reportError,
  DatePicker: NativeDatePicker,
  storage: AsyncStorage,
  camera: nativeCamera,
  compass: nativeCompass,
  files: nativeFiles,
  keepAwake: nativeKeepAwake,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  notifications: nativeNotifications,
  photos: nativePhotos,
  secrets: nativeSecrets,
  speech: nativeSpeech,
  tracking: nativeTracking,
  video: nativeVideo,
  webrtc: nativeWebrtc,
};
