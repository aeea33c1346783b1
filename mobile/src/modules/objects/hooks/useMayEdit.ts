import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import { useMe } from '@/hooks/useMe';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { findUnsentCreation } from '../unsent';

/** The owner's dispatchers and admins always may, and the author until the object is sent. */
export function useMayEdit(object: MapObject | undefined): boolean {
  const me = useMe();
  const entries = useOutboxEntries();
  if (!object) return false;
  return mayChangeObject(me, object) || findUnsentCreation(entries, object.id) !== undefined;
}
