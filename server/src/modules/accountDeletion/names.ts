import { postRecords, replyRecords } from '@muster/domain/boards/post';
import { messageRecords } from '@muster/domain/chat/message';
import { emergencyRecords } from '@muster/domain/emergencies/emergency';
import { incidentRecords } from '@muster/domain/incidents/incident';
import { rollCallRecords } from '@muster/domain/incidents/rollCall';
import { timelineRecords } from '@muster/domain/incidents/timeline';
import { editNoticeRecords } from '@muster/domain/objects/history';
import { objectRecords } from '@muster/domain/objects/mapObject';
import type { RecordKind, SyncedRecord } from '@muster/domain/sync/feed';
import { taskRecords } from '@muster/domain/tasks/task';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { amendPublished } from './amendPublished';

// Records keep their author's name as it was. A table that does so must be listed in this file.

export const NO_NAME = 'Deleted account';

interface Copy {
  table: string;
  kind: RecordKind<SyncedRecord>;
  field: string;
  column: string;
}

const TIMELINE = { table: 'timeline_entries', kind: timelineRecords };
const AUTHOR = { field: 'authorName', column: 'author_name', whose: 'author_id' };

/** Fields that hold a name, each with the column that says whose it is. */
const BYLINES: (Copy & { whose: string })[] = [
  {
    table: 'objects',
    kind: objectRecords,
    field: 'createdByName',
    column: 'created_by_name',
    whose: 'created_by',
  },
  { ...TIMELINE, field: 'actorName', column: 'actor_name', whose: 'actor_id' },
  {
    table: 'tasks',
    kind: taskRecords,
    field: 'assigneeName',
    column: 'assignee_name',
    whose: 'assignee_id',
  },
  {
    table: 'roll_calls',
    kind: rollCallRecords,
    field: 'startedByName',
    column: 'started_by_name',
    whose: 'started_by',
  },
  { table: 'messages', kind: messageRecords, ...AUTHOR },
  { table: 'posts', kind: postRecords, ...AUTHOR },
  { table: 'replies', kind: replyRecords, ...AUTHOR },
];

/** Fields that hold a list of `{ id, displayName }`. */
const ROSTERS: Copy[] = [
  { table: 'incidents', kind: incidentRecords, field: 'participants', column: 'participants' },
  { table: 'roll_calls', kind: rollCallRecords, field: 'asked', column: 'asked' },
  {
    table: 'emergencies',
    kind: emergencyRecords,
    field: 'acknowledgedBy',
    column: 'acknowledged_by',
  },
];

/** A view that lacks the field, as the public's does, goes on lacking it. */
function replacing(field: string, value: unknown): (record: SyncedRecord) => SyncedRecord {
  return (record) => (Reflect.get(record, field) ? { ...record, [field]: value } : record);
}

async function eraseField(tx: Transaction, copy: Copy, where: Sql): Promise<void> {
  const { table, kind, field } = copy;
  const column = raw(copy.column);
  const rows = await tx.all<SyncedRecord>(sql`
    update ${raw(table)} set ${column} = ${NO_NAME} where ${where} and ${column} is not null
    returning id`);
  await amendPublished(tx, kind, rows, replacing(field, NO_NAME));
}

async function eraseFromRoster(tx: Transaction, copy: Copy, userId: string): Promise<void> {
  const column = raw(copy.column);
  const unnamed = JSON.stringify({ displayName: NO_NAME });
  const rows = await tx.all<{ id: string; people: object[] }>(sql`
    update ${raw(copy.table)} set ${column} = (
      select jsonb_agg(
        case when person ->> 'id' = ${userId} then person || ${unnamed}::jsonb else person end)
      from jsonb_array_elements(${column}) as person)
    where ${column} @> ${JSON.stringify([{ id: userId }])}::jsonb
    returning id, ${column} as people`);
  for (const row of rows) {
    await amendPublished(tx, copy.kind, [row], replacing(copy.field, row.people));
  }
}

async function eraseFromFieldNotes(tx: Transaction, userId: string): Promise<void> {
  const objects = await tx.all<SyncedRecord>(sql`
    update field_notes set author_name = ${NO_NAME} where author_id = ${userId}
    returning object_id as id`);
  await amendPublished(tx, objectRecords, objects, (object) => ({
    ...object,
    fieldNotes: object.fieldNotes?.map((note) =>
      note.authorId === userId ? { ...note, authorName: NO_NAME } : note,
    ),
  }));
}

async function eraseFromTimelines(tx: Transaction, userId: string): Promise<void> {
  const copyIn = (field: string): Copy => ({ ...TIMELINE, field, column: field });
  await eraseField(tx, copyIn('value'), sql`named_id = ${userId}`);
  await eraseField(tx, copyIn('subject'), sql`named_id = ${userId} and value is null`);
}

async function eraseFromEditNotices(tx: Transaction, userId: string): Promise<void> {
  const notices = await tx.all<SyncedRecord>(
    sql`select id from edit_notices where editor_id = ${userId}`,
  );
  await amendPublished(tx, editNoticeRecords, notices, (notice) => ({
    ...notice,
    editorName: NO_NAME,
  }));
}

/** Takes a user's name off all that they did, in the database and on every phone. */
export async function eraseName(tx: Transaction, userId: string): Promise<void> {
  for (const copy of BYLINES) await eraseField(tx, copy, sql`${raw(copy.whose)} = ${userId}`);
  for (const copy of ROSTERS) await eraseFromRoster(tx, copy, userId);
  await eraseFromFieldNotes(tx, userId);
  await eraseFromTimelines(tx, userId);
  await eraseFromEditNotices(tx, userId);
  await tx.run(sql`update object_history set actor_name = ${NO_NAME} where actor_id = ${userId}`);
}
