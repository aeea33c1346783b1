import { sharingAfter } from '@muster/domain/objects/editing';
import type { Sharing, SharingChoice } from '@muster/domain/objects/visibility';

/** Takes a sharing away from all but some departments, as when an agreement has ended since. */
export function sharingWithin(sharing: Sharing, allowedIds: string[]): SharingChoice {
  const sharedWith = sharing.sharedWith.filter((id) => allowedIds.includes(id));
  return sharingAfter(sharing, { sharedWith });
}
