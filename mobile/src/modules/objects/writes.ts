import type { User } from '@muster/domain/accounts/user';
import { applyChange, editableOf } from '@muster/domain/objects/editing';
import { notePhotoPath, type FieldNote } from '@muster/domain/objects/fieldNote';
import { editNoticeRecords } from '@muster/domain/objects/history';
import {
  objectRecords,
  type MapObject,
  type ObjectChange,
  type WholeObject,
} from '@muster/domain/objects/mapObject';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import { effect, type Write } from '@/store/outbox/write';

function typedIn({ title, notes, props = {} }: ObjectChange): string {
  const typed = [title, notes, ...Object.values(props)];
  return typed.filter((value) => typeof value === 'number' || (value && value !== true)).join('\n');
}

export function addObject(object: WholeObject): Write {
  const { id, title } = object;
  return {
    label: t('objects.write.add', { title }),
    text: typedIn(object),
    formRoute: `/objects/${id}/edit`,
    subjectId: id,
    request: { via: 'http', method: 'POST', path: '/objects', body: { id, ...editableOf(object) } },
    effects: [effect.add(objectRecords, object)],
  };
}

export function editObject(object: WholeObject, change: ObjectChange, basedOn: string): Write {
  const { id, title } = object;
  const after = Object.entries(applyChange(object, change, new Date()));
  const changedFields = Object.fromEntries(after.filter(([field]) => field in change));
  return {
    label: t('objects.write.edit', { title }),
    text: typedIn(change),
    subjectId: id,
    request: { via: 'http', method: 'PATCH', path: `/objects/${id}`, body: { ...change, basedOn } },
    effects: [effect.change(objectRecords, id, changedFields)],
  };
}

export function deleteObject({ id, title }: MapObject): Write {
  return {
    label: t('objects.write.delete', { title }),
    subjectId: id,
    request: { via: 'http', method: 'DELETE', path: `/objects/${id}` },
    effects: [effect.remove(objectRecords, id)],
  };
}

export function restoreObject(object: MapObject): Write {
  return {
    label: t('objects.write.restore', { title: object.title }),
    subjectId: object.id,
    request: { via: 'http', method: 'POST', path: `/objects/${object.id}/restore` },
    effects: [effect.add(objectRecords, object)],
  };
}

export function addFieldNote(
  { id, title }: MapObject,
  body: Pick<FieldNote, 'id' | 'text' | 'result'>,
  author: User,
): Write {
  const note: FieldNote = {
    ...body,
    authorId: author.id,
    authorName: author.displayName,
    createdAt: new Date().toISOString(),
  };
  return {
    label: t('objects.write.addNote', { title }),
    text: note.text,
    subjectId: id,
    request: { via: 'http', method: 'POST', path: `/objects/${id}/field-notes`, body },
    effects: [effect.append(objectRecords, id, 'fieldNotes', note)],
  };
}

export function addNotePhoto({ id, title }: MapObject, noteId: string, file: LocalFile): Write {
  return {
    label: t('attachments.write.photos', { title }),
    subjectId: id,
    request: { via: 'upload', path: notePhotoPath(id, noteId), file },
    effects: [],
  };
}

export function removeFieldNote({ id, title, fieldNotes }: MapObject, noteId: string): Write {
  const others = fieldNotes?.filter((note) => note.id !== noteId);
  return {
    label: t('objects.write.removeNote', { title }),
    subjectId: id,
    request: { via: 'http', method: 'DELETE', path: `/objects/${id}/field-notes/${noteId}` },
    effects: [effect.change(objectRecords, id, { fieldNotes: others })],
  };
}

export function dismissNotice(id: string): Write {
  return {
    label: t('objects.write.dismissNotice'),
    subjectId: id,
    request: { via: 'http', method: 'DELETE', path: `/edit-notices/${id}` },
    effects: [effect.remove(editNoticeRecords, id)],
  };
}
