import { idParamsSchema, idSchema } from '@muster/domain/input/fields';
import { limits } from '@muster/domain/limits';
import { DOCUMENT_TYPE, PHOTO_TYPE, type AttachmentKind } from '@muster/domain/objects/attachment';
import type { z } from 'zod';
import type { App, Context } from '../../context';
import type { Database } from '../../database/transaction';
import { writeOnce } from '../../http/writeOnce';
import { purgeAttachments, type AttachmentAddress } from './queries';
import {
  addAttachment,
  checkRightToAttach,
  prepareUpload,
  readAttachment,
  removeAttachment,
} from './service';
import { readUpload, sendFile } from './transfer';

const params = idParamsSchema.extend({ fileId: idSchema });

const KINDS = {
  photos: { noun: 'photo', mediaType: PHOTO_TYPE },
  documents: { noun: 'PDF document', mediaType: DOCUMENT_TYPE },
};

function registerKind(app: App, db: Database, kind: AttachmentKind): void {
  const { noun, mediaType } = KINDS[kind];
  const path = `/objects/:id/${kind}/:fileId`;

  function addressOf({ id, fileId }: z.infer<typeof params>): AttachmentAddress {
    return { objectId: id, kind, id: fileId };
  }

  app.post(
    path,
    {
      schema: {
        summary: `Attach a ${noun} to an object, as multipart \`file\`, under an id of your own`,
        consumes: ['multipart/form-data'],
        params,
        response: { 201: idParamsSchema },
      },
    },
    async (request, reply) => {
      const address = addressOf(request.params);
      const sent = await readUpload(request);
      await checkRightToAttach(db, request.user, address);
      const upload = await prepareUpload(kind, sent);
      await writeOnce(db, request, (tx) => addAttachment(tx, request.user, address, upload));
      return reply.code(201).send({ id: address.id });
    },
  );

  app.get(path, { schema: { summary: `Fetch a ${noun}`, params } }, async (request, reply) => {
    const content = await readAttachment(db, request.user, addressOf(request.params));
    return sendFile(reply, mediaType, content);
  });

  app.delete(path, { schema: { summary: `Remove a ${noun}`, params } }, async (request, reply) => {
    const address = addressOf(request.params);
    await writeOnce(db, request, (tx) => removeAttachment(tx, request.user, address));
    return reply.code(204).send();
  });
}

export function registerAttachments(app: App, { db, jobs, clock }: Context): void {
  registerKind(app, db, 'photos');
  registerKind(app, db, 'documents');
  jobs.hourly('purge_attachments', () =>
    purgeAttachments(db, new Date(clock.now().getTime() - limits.deletionUndoMs)),
  );
}
