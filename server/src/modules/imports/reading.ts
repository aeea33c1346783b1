import type { ImportFile, NewImport } from '@muster/domain/imports/import';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Queryable } from '../../database/database';
import type { Mapped, Mapping } from '../sources/item';
import type { Reader } from '../sources/reader';
import { partsOf } from './files';

export function fileMapping(
  { mapping, visibility }: Pick<NewImport, 'mapping' | 'visibility'>,
  type: ObjectType,
  home: Mapping['home'],
): Mapping {
  const isPublic = visibility === 'public';
  return { kind: 'file', fieldMap: mapping, type, isPublic, isHazard: false, home };
}

/** The file goes by way of the disk. In a message, both processes would hold it several times over. */
export async function mapUploadedFile(
  db: Queryable,
  reader: Reader,
  { id, name }: ImportFile,
  mapping: Mapping,
): Promise<Mapped> {
  const folder = await mkdtemp(join(tmpdir(), 'muster-import-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, partsOf(db, id));
    return await reader('mapFile', { name, path }, mapping);
  } finally {
    await rm(folder, { recursive: true });
  }
}
