import type { MultipartFile } from '@fastify/multipart';
import { limits } from '@muster/domain/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { unescape } from 'node:querystring';
import { invalid, Refusal } from '../../refusals';

export interface Upload {
  name: string;
  content: Buffer;
}

// React Native percent-encodes a file's name.
export function readableName(filename: string = ''): string {
  const printable = unescape(filename).replace(/\p{C}/gu, '').trim();
  return printable.slice(-limits.titleLength).toWellFormed();
}

/** Gives up as the file passes its limit, where the parser alone would wait for the rest. */
export function readContent({ server }: FastifyRequest, part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(new server.multipartErrors.RequestFileTooLargeError()));
    part.toBuffer().then(resolve, reject);
  });
}

async function readPart(request: FastifyRequest): Promise<Upload | undefined> {
  try {
    const part = await request.file();
    return part && { name: readableName(part.filename), content: await readContent(request, part) };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, { code: 'too_large', message: 'A file has at most 25 MB.' });
    }
    // Whatever else the parser throws, the body was not a well-formed form.
    return undefined;
  }
}

/** The one file of a multipart request. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const upload = await readPart(request);
  if (!upload?.content.length) throw invalid({ file: 'Send one file, as a multipart form.' });
  await request.server.recheckSession(request);
  return upload;
}

/** Access can be withdrawn, so no cache on the way may keep the file. */
export function sendFile(reply: FastifyReply, mediaType: string, content: Buffer): FastifyReply {
  return reply
    .type(mediaType)
    .header('Cache-Control', 'no-store')
    .header('Content-Disposition', 'attachment')
    .send(content);
}
