import type { LocalFile } from '../files/types';
import type { Permission } from '../permission';

export type PhotoSource = 'camera' | 'library';

/** Every photo comes as an upright JPEG of bounded size, without the original's metadata. */
export interface PhotosAdapter {
  /** The library needs no permission, as the system's picker hands over only what was chosen. */
  requestCamera: () => Promise<Permission>;
  /** Null when the user cancels. */
  pick: (source: PhotoSource) => Promise<LocalFile | null>;
  /** The photo that was being taken when Android killed the app. It is given once. */
  recover: () => Promise<LocalFile | null>;
}
