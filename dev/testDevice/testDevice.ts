import { randomUUID } from 'node:crypto';
import type { Device } from '@/device/device';
import { createTestCamera, type TestCamera } from './camera';
import { createTestCompass, type TestCompass } from './compass';
import { TestDatePicker } from './DatePicker';
import { createTestFiles, type TestFiles } from './files';
import { createTestKeepAwake, type TestKeepAwake } from './keepAwake';
import { createTestLocation, type TestLocation } from './location';
import { createTestMap, type TestMap } from './map';
import { createTestNetwork, type TestNetwork } from './network';
import { createTestNotifications, type TestNotifications } from './notifications';
import { createTestPhotos, type TestPhotos } from './photos';
import { createTestSecrets, type TestSecrets } from './secrets';
import { createTestSpeech, type TestSpeech } from './speech';
import { createTestStorage, type TestStorage } from './storage';
import { createTestTracking, type TestTracking } from './tracking';
import { createTestVideo, type TestVideo } from './video';
import { createTestWebrtc, type TestWebrtc } from './webrtc';

/** A phone for tests. Each stand-in has controls beside its adapter's interface. */
export interface TestDevice extends Device {
  reportedErrors: unknown[];
  camera: TestCamera;
  compass: TestCompass;
  files: TestFiles;
  keepAwake: TestKeepAwake;
  location: TestLocation;
  map: TestMap;
  network: TestNetwork;
  notifications: TestNotifications;
  photos: TestPhotos;
  secrets: TestSecrets;
  speech: TestSpeech;
  storage: TestStorage;
  tracking: TestTracking;
  video: TestVideo;
  webrtc: TestWebrtc;
}

export function createTestDevice(apiUrl: string): TestDevice {
  const reportedErrors: unknown[] = [];
  const files = createTestFiles();
  const location = createTestLocation();
  return {
    apiUrl,
    modelName: 'Test phone',
    languageTags: () => ['en-US'],
    randomId: randomUUID,
    reportedErrors,
    reportError: (error) => void reportedErrors.push(error),
    DatePicker: TestDatePicker,
    camera: createTestCamera(),
    compass: createTestCompass(),
    files,
    keepAwake: createTestKeepAwake(),
    location,
    map: createTestMap(),
    network: createTestNetwork(),
    notifications: createTestNotifications(),
    photos: createTestPhotos(files),
    secrets: createTestSecrets(),
    speech: createTestSpeech(),
    storage: createTestStorage(),
    tracking: createTestTracking(location),
    video: createTestVideo(),
    webrtc: createTestWebrtc(),
  };
}
