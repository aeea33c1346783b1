import type { CameraAdapter } from './camera/types';
import type { CompassAdapter } from './compass/types';
import type { DatePicker } from './datePicker/types';
import type { FilesAdapter } from './files/types';
import type { KeepAwakeAdapter } from './keepAwake/types';
import type { LocationAdapter } from './location/types';
import type { MapAdapter } from './map/types';
import type { NetworkAdapter } from './network/types';
import type { NotificationsAdapter } from './notifications/types';
import type { PhotosAdapter } from './photos/types';
import type { SecretsAdapter } from './secrets/types';
import type { SpeechAdapter } from './speech/types';
import type { StorageAdapter } from './storage/types';
import type { TrackingAdapter } from './tracking/types';
import type { VideoAdapter } from './video/types';
import type { WebrtcAdapter } from './webrtc/types';

/** All that the app needs from the phone. Each entry point hands in its own. */
export interface Device {
  apiUrl: string;
  /** What an admin sees in a member's list of devices. */
  modelName: string;
  /** The phone's languages as they are now, such as `es-MX`, the preferred one first. */
  languageTags: () => readonly string[];
  randomId: () => string;
  reportError: (error: unknown) => void;
  DatePicker: DatePicker;
  camera: CameraAdapter;
  compass: CompassAdapter;
  files: FilesAdapter;
  keepAwake: KeepAwakeAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  photos: PhotosAdapter;
  secrets: SecretsAdapter;
  speech: SpeechAdapter;
  storage: StorageAdapter;
  tracking: TrackingAdapter;
  video: VideoAdapter;
  webrtc: WebrtcAdapter;
}
