import { editNoticeRecords } from '@muster/domain/objects/history';
import { randomUUID } from 'node:crypto';
import { aHydrant } from '../../../../dev/testing/builders';
import { formWith, tinyJpeg } from '../../../../dev/testing/uploads';
import { copyOf } from '../../support/feed';
import { about, SECRET } from '../support/scene';
import { OK } from '../support/send';

const FILES = {
  photos: formWith(tinyJpeg),
  documents: formWith(`%PDF-1.7\n% ${SECRET}\n%%EOF`, `${SECRET}.pdf`),
};

export const anObject = (fire, changes = {}) =>
  fire.add('/objects', aHydrant(fire, { title: SECRET, ...changes }));

async function aDeletedObject(fire) {
  const id = await anObject(fire);
  await fire.admin.delete(`/objects/${id}`);
  return id;
}

async function anEditNotice(fire) {
  const path = `/objects/${await anObject(fire)}`;
  const { updatedAt: basedOn } = await fire.admin.get(path);
  await fire.admin.patch(path, { notes: 'First', basedOn });
  await fire.server.fireDispatch.patch(path, { notes: 'Second', basedOn });
  const [notice] = await copyOf(fire.admin, editNoticeRecords);
  return fire.keep(notice).id;
}

async function aFieldNote(fire) {
  const id = await anObject(fire);
  return { params: { id, noteId: await fire.add(`/objects/${id}/field-notes`, { text: SECRET }) } };
}

async function illustratingANote(fire) {
  return { ...(await aFieldNote(fire)), body: FILES.photos };
}

async function anIllustratedNote(fire) {
  const { params, body } = await illustratingANote(fire);
  await fire.admin.post(`/objects/${params.id}/field-notes/${params.noteId}/photo`, body);
  return { params };
}

const attaching = (kind) => async (fire) => ({
  params: { id: await anObject(fire), fileId: randomUUID() },
  body: FILES[kind],
});

const attached = (kind) => async (fire) => {
  const { params, body } = await attaching(kind)(fire);
  await fire.add(`/objects/${params.id}/${kind}/${params.fileId}`, body);
  return { params };
};

export const objectRows = [
  ['GET /objects', 401, OK, OK, about(anObject)],
  ['POST /objects', 401, 403, 400, (fire) => ({ body: aHydrant(fire) })],
  ['GET /objects/:id', 401, 404, 404, about(anObject)],
  ['PATCH /objects/:id', 401, 404, 404, about(anObject, { notes: 'Flushed.' })],
  ['DELETE /objects/:id', 401, 404, 404, about(anObject)],
  ['POST /objects/:id/restore', 401, 404, 404, about(aDeletedObject)],
  ['GET /objects/:id/history', 401, 404, 404, about(anObject)],
  // Someone else's notice is answered like one already dismissed.
  ['DELETE /edit-notices/:id', 401, OK, OK, about(anEditNotice)],

  ['GET /objects/:id/field-notes', 401, 404, 404, aFieldNote],
  ['POST /objects/:id/field-notes', 401, 404, 404, about(anObject, { text: 'Stiff cap.' })],
  ['DELETE /objects/:id/field-notes/:noteId', 401, 404, 404, aFieldNote],
  ['POST /objects/:id/field-notes/:noteId/photo', 401, 404, 404, illustratingANote],
  ['GET /objects/:id/field-notes/:noteId/photo', 401, 404, 404, anIllustratedNote],
  ['POST /objects/:id/photos/:fileId', 401, 404, 404, attaching('photos')],
  ['GET /objects/:id/photos/:fileId', 401, 404, 404, attached('photos')],
  ['DELETE /objects/:id/photos/:fileId', 401, 404, 404, attached('photos')],
  ['POST /objects/:id/documents/:fileId', 401, 404, 404, attaching('documents')],
  ['GET /objects/:id/documents/:fileId', 401, 404, 404, attached('documents')],
  ['DELETE /objects/:id/documents/:fileId', 401, 404, 404, attached('documents')],
];
