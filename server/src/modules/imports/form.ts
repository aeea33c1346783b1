import type { Multipart } from '@fastify/multipart';
import type { StaffUser } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../../refusals';
import { requireAdmin } from '../auth/permissions';
import { readableName, readContent } from '../attachments/transfer';
import type { NamedFile } from '../sources/formats/file';

const JSON_FIELDS = ['mapping', 'sharedWith'];
const FORM_LIMITS = { files: 1, fields: 10, fileSize: limits.importBytes };

function valueOf({ fieldname, value }: Multipart & { type: 'field' }): unknown {
  if (typeof value !== 'string' || !JSON_FIELDS.includes(fieldname)) return value;
  try {
    return JSON.parse(value);
  } catch {
    throw invalid({ [fieldname]: 'This is not valid JSON.' });
  }
}

function noFile(): Refusal {
  return invalid({ file: 'Send one file, as a multipart form.' });
}

/** Its sender must be an admin both before the upload, to be refused quickly, and after it. */
export async function readForm(
  request: FastifyRequest,
): Promise<{ admin: StaffUser; fields: Record<string, unknown>; file: NamedFile }> {
  requireAdmin(request.user);
  const parts: (Multipart & { type: 'field' })[] = [];
  let file: NamedFile | undefined;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'field') parts.push(part);
      else file = { name: readableName(part.filename), bytes: await readContent(request, part) };
    }
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) throw noFile();
    throw new Refusal(413, { code: 'too_large', message: 'A file to import has at most 50 MB.' });
  }
  if (!file) throw noFile();
  await request.server.recheckSession(request);
  const fields = Object.fromEntries(parts.map((part) => [part.fieldname, valueOf(part)]));
  return { admin: requireAdmin(request.user), fields, file };
}
