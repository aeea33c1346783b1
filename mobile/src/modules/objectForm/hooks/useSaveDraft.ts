import { applyChange, buildObject } from '@muster/domain/objects/editing';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState } from 'react';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { addAttachment } from '@/modules/attachments/writes';
import { showOnMap } from '@/modules/map/showOnMap';
import { useChangeObject } from '@/modules/objects/hooks/useChangeObject';
import { addObject } from '@/modules/objects/writes';
import { valuesOf } from '../draft';
import type { Drafting } from './useObjectDraft';

interface Saving {
  isSaving: boolean;
  /** Saves a checked draft, or first asks for the preview if that would make it public. */
  submit: () => void;
  preview: { object: WholeObject; onConfirm: () => void; onClose: () => void } | null;
}

export function useSaveDraft({ draft, finish }: Drafting, type: ObjectType | undefined): Saving {
  const { id, original, newPhotos } = draft;
  const services = useServices();
  const author = useMe();
  const queue = useSave();
  const changeObject = useChangeObject();
  const leave = useLeave();
  const [isSaving, setSaving] = useState(false);
  const [previewed, setPreviewed] = useState<WholeObject | null>(null);

  async function save(object: WholeObject): Promise<void> {
    setSaving(true);
    const uploads = newPhotos.map((file) =>
      addAttachment(object, { id: services.device.randomId(), kind: 'photos', file }),
    );
    const isSaved = await (original
      ? changeObject(original, object, ...uploads)
      : queue(addObject(object), ...uploads));
    if (!isSaved) return setSaving(false);

    finish();
    if (original) leave();
    else showOnMap(services, { selection: { kind: 'object', id } });
  }

  function submit(): void {
    const values = valuesOf(draft);
    if (!values || !type) return;
    const now = new Date();
    const object = original
      ? applyChange(original, values, now)
      : buildObject(values, { id, type, author, now });
    if (object.visibility === 'public' && original?.visibility !== 'public') setPreviewed(object);
    else void save(object);
  }

  const preview = previewed && {
    object: previewed,
    onConfirm: () => save(previewed),
    onClose: () => setPreviewed(null),
  };
  return { isSaving, submit, preview };
}
