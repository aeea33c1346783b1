import type { ListQuery } from '@muster/domain/input/list';
import type { Department } from '@muster/domain/organizations/department';
import type { Organization } from '@muster/domain/organizations/organization';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { pageById } from '../../database/paging';
import type { Transaction } from '../../database/transaction';

const organizationColumns = sql`id, name, kind, emergency_number, home_view, base_map, created_at`;
const departmentColumns = sql`id, org_id, name, discipline`;

export function findOrganization(db: Queryable, id: string): Promise<Organization | undefined> {
  return db.first(sql`select ${organizationColumns} from organizations where id = ${id}`);
}

export async function findOrInsertOrganization(
  tx: Transaction,
  { name, kind }: Pick<Organization, 'name' | 'kind'>,
): Promise<Organization> {
  await tx.run(sql`
    insert into organizations (name, kind, created_at) values (${name}, ${kind}, ${tx.now})
    on conflict do nothing`);
  return tx.one(sql`
    select ${organizationColumns} from organizations where lower(name) = lower(${name})`);
}

/** Undefined when the organization already has a department of that name. */
export function insertDepartment(
  tx: Transaction,
  { orgId, name, discipline }: Omit<Department, 'id'>,
): Promise<Department | undefined> {
  return tx.first(sql`
    insert into departments (org_id, name, discipline) values (${orgId}, ${name}, ${discipline})
    on conflict do nothing returning ${departmentColumns}`);
}

export function findDepartments(db: Queryable, ids: string[]): Promise<Department[]> {
  return db.all(
    sql`select ${departmentColumns} from departments where id = any(${ids}) order by name`,
  );
}

export function listDepartments(db: Queryable, query: ListQuery): Promise<Department[]> {
  return db.all(sql`select ${departmentColumns} from departments where ${pageById(query)}`);
}

export function lockDepartment(tx: Transaction, id: string): Promise<Department> {
  return tx.one(
    sql`select ${departmentColumns} from departments where id = ${id} for no key update`,
  );
}

export function findDepartmentsOf(db: Queryable, orgId: string): Promise<Department[]> {
  return db.all(sql`select ${departmentColumns} from departments where org_id = ${orgId}`);
}

export function lockOrganization(tx: Transaction, id: string): Promise<Organization> {
  return tx.one(
    sql`select ${organizationColumns} from organizations where id = ${id} for no key update`,
  );
}

export async function updateOrganization(
  tx: Transaction,
  { id, emergencyNumber, homeView, baseMap }: Organization,
): Promise<void> {
  await tx.run(sql`
    update organizations
    set emergency_number = ${emergencyNumber}, home_view = ${homeView}, base_map = ${baseMap}
    where id = ${id}`);
}
