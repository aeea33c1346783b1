import { isStaff, type Viewer } from '@muster/domain/accounts/roles';
import type { StaffUser } from '@muster/domain/accounts/user';
import type { ListQuery } from '@muster/domain/input/list';
import type { LivePosition } from '@muster/domain/positions/position';
import { audiencesOf } from '@muster/domain/sync/audience';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';
import { userColumns } from '../accounts/queries';

export const positionColumns = sql`
  subject_id as id, subject_id, subject_kind, label, department_id, connector_id, lat, lng,
  accuracy_m, heading, recorded_at`;

export const rostersUnderWay = sql`
  select id, participant_ids from incidents where state in ('open', 'active')`;

/** Who sees a row of `positions`: its audiences, and a person's fellow participants. */
export function positionVisibleTo(viewer: Viewer): Sql {
  if (!isStaff(viewer)) return sql`false`;
  return sql`(audiences && ${audiencesOf(viewer)} or subject_id = any(array(
    select unnest(participant_ids) from (${rostersUnderWay}) as rosters
    where ${viewer.id} = any(participant_ids))))`;
}

export function listVisiblePositions(
  db: Queryable,
  viewer: Viewer,
  query: ListQuery,
): Promise<LivePosition[]> {
  const listing = {
    table: sql`(select subject_id as id, * from positions) as positions`,
    columns: positionColumns,
    keys: ['id'],
    isReadable: positionVisibleTo(viewer),
  };
  return readablePage(db, listing, query);
}

export function findPositions(db: Queryable, subjectIds: string[]): Promise<LivePosition[]> {
  return db.all(
    sql`select ${positionColumns} from positions where subject_id = any(${subjectIds})`,
  );
}

/** Those of the users who share their location. None can stop until the transaction ends. */
export function lockSharingUsers(tx: Transaction, ids: string[]): Promise<StaffUser[]> {
  return tx.all(sql`
    select ${userColumns} from users
    where id = any(${ids}) and share_location and active and department_id is not null
    order by id for share`);
}
