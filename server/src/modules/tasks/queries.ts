import type { Task, TaskQuery } from '@muster/domain/tasks/task';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import { readablePage } from '../../database/readablePage';
import type { Transaction } from '../../database/transaction';

const columns = sql`
  id, incident_id, department_id, title, object_id, assignee_id, assignee_name, state, due_at,
  created_by, created_at, updated_at`;

function visibleTo(departmentId: string | null): Sql {
  return sql`reader_ids @> array[${departmentId}::uuid]`;
}

function asRow(task: Task): Sql {
  return sql`select ${columns} from json_populate_recordset(null::tasks, ${toJsonRows([task])})`;
}

export function findVisibleTask(
  db: Queryable,
  departmentId: string | null,
  id: string,
): Promise<Task | undefined> {
  return db.first(
    sql`select ${columns} from tasks where id = ${id} and ${visibleTo(departmentId)}`,
  );
}

export function listVisibleTasks(
  db: Queryable,
  departmentId: string,
  query: TaskQuery,
): Promise<Task[]> {
  const listing = {
    table: sql`tasks`,
    columns,
    keys: ['seq'],
    isReadable: visibleTo(departmentId),
    filters: { incident_id: query.incidentId, assignee_id: query.assigneeId },
  };
  return readablePage(db, listing, query);
}

export async function findReaderIds(db: Queryable, id: string): Promise<string[]> {
  const query = sql`select reader_ids as ids from tasks where id = ${id}`;
  return (await db.one<{ ids: string[] }>(query)).ids;
}

function lockWhere(tx: Transaction, condition: Sql): Promise<Task[]> {
  return tx.all(
    sql`select ${columns} from tasks where ${condition} order by seq for no key update`,
  );
}

export function lockTask(tx: Transaction, id: string): Promise<Task> {
  return tx.one(sql`select ${columns} from tasks where id = ${id} for no key update`);
}

export function lockTasksOfIncident(tx: Transaction, incidentId: string): Promise<Task[]> {
  return lockWhere(tx, sql`not archived and incident_id = ${incidentId}`);
}

export function lockTasksOfAssignee(tx: Transaction, userId: string): Promise<Task[]> {
  return lockWhere(tx, sql`not archived and assignee_id = ${userId}`);
}

export function lockTasksLinkedTo(tx: Transaction, objectIds: string[]): Promise<Task[]> {
  return lockWhere(tx, sql`not archived and object_id = any(${objectIds})`);
}

/** False when the id exists. */
export async function insertTask(
  tx: Transaction,
  task: Task,
  readerIds: string[],
): Promise<boolean> {
  const inserted = await tx.first(sql`
    insert into tasks (${columns}, reader_ids)
    select *, ${readerIds}::uuid[] from (${asRow(task)}) as given
    on conflict (id) do nothing returning id`);
  return inserted !== undefined;
}

export async function updateReaders(
  tx: Transaction,
  incidentId: string,
  readerIds: string[],
): Promise<void> {
  await tx.run(sql`update tasks set reader_ids = ${readerIds} where incident_id = ${incidentId}`);
}

export async function updateTask(tx: Transaction, task: Task): Promise<void> {
  await tx.run(sql`update tasks set (${columns}) = (${asRow(task)}) where id = ${task.id}`);
}

export async function markArchived(tx: Transaction, ids: string[]): Promise<void> {
  await tx.run(sql`update tasks set archived = true where id = any(${ids})`);
}
