import type { ObjectSharing } from '@muster/domain/incidents/access';
import type { TimelineEntry, TimelineQuery } from '@muster/domain/incidents/timeline';
import sql, { empty } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';
import { sharingAdmits } from '../objects/queries';

// An entry about an object shows its present title, and only to those who can see the object.
// Once the object is deleted, the entry stays for those who could see it last, without the link.
const columns = sql`
  entry.id, entry.incident_id, entry.seq, entry.kind, entry.actor_name, entry.actor_dept_id,
  coalesce(objects.title, entry.subject) as subject, entry.value, entry.done_at, entry.arrived_at,
  case when objects.deleted_at is null then objects.id end as object_id`;

const entries = sql`timeline_entries as entry left join objects on objects.id = entry.object_id`;

export type EntryRow = Omit<TimelineEntry, 'seq'> & {
  actorId: string | null;
  namedId: string | null;
};

/** Does nothing when the id exists. */
export async function insertEntry(tx: Transaction, entry: EntryRow): Promise<void> {
  const given = sql`
    id, incident_id, kind, actor_id, actor_name, actor_dept_id, subject, value, named_id, object_id,
    done_at, arrived_at`;
  await tx.run(sql`
    insert into timeline_entries (${given})
    select ${given} from json_populate_recordset(null::timeline_entries, ${toJsonRows([entry])})
    on conflict (id) do nothing`);
}

export function findOwnNote(
  db: Queryable,
  { id, incidentId, actorId }: Pick<EntryRow, 'id' | 'incidentId' | 'actorId'>,
): Promise<TimelineEntry | undefined> {
  return db.first(sql`
    select ${columns} from ${entries}
    where entry.id = ${id} and incident_id = ${incidentId} and actor_id = ${actorId}
      and kind = 'note'`);
}

export function listVisibleEntries(
  db: Queryable,
  incidentId: string,
  departmentId: string | null,
  { order, cursor, limit }: TimelineQuery,
): Promise<TimelineEntry[]> {
  const [beyond, direction] = order === 'newest' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const pastCursor = sql`
    and (done_at, seq) ${beyond} (select done_at, seq from timeline_entries where id = ${cursor})`;
  return db.all(sql`
    select ${columns} from ${entries}
    where incident_id = ${incidentId} ${cursor ? pastCursor : empty}
      and (objects.id is null or ${sharingAdmits(departmentId)})
    order by done_at ${direction}, seq ${direction} limit ${limit + 1}`);
}

export function findLatestEntries(
  db: Queryable,
  incidentId: string,
  count: number,
): Promise<(TimelineEntry & { sharing: Omit<ObjectSharing, 'id'> | null })[]> {
  return db.all(sql`
    select ${columns},
      case when objects.id is not null then json_build_object(
        'ownerDeptId', owner_dept_id, 'visibility', visibility, 'sharedWith', shared_with
      ) end as sharing
    from ${entries} where incident_id = ${incidentId}
    order by done_at desc, seq desc limit ${count}`);
}
