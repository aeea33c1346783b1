import type { User } from '@muster/domain/accounts/user';
import {
  departmentRecords,
  type Department,
  type Discipline,
} from '@muster/domain/organizations/department';
import {
  organizationRecords,
  type Organization,
  type OrganizationChange,
} from '@muster/domain/organizations/organization';
import { audience } from '@muster/domain/sync/audience';
import type { Transaction } from '../../database/transaction';
import { conflict } from '../../refusals';
import { changeUser, findOrCreateUser } from '../accounts/service';
import { recordAudit } from '../audit/record';
import { requireAdmin } from '../auth/permissions';
import { addDepartmentChannel } from '../chat/channelStore';
import { publish } from '../feed/publish';
import {
  findDepartmentsOf,
  findOrInsertOrganization,
  insertDepartment,
  lockOrganization,
  updateOrganization,
} from './queries';

export interface NewDepartment {
  organization: string;
  kind: Organization['kind'];
  name: string;
  discipline: Discipline;
  admin: string;
}

async function publishOrganization(tx: Transaction, organization: Organization): Promise<void> {
  const views = [
    { audiences: [audience.organizationStaff(organization.id)], record: organization },
    { audiences: [audience.everyone], record: { ...organization, baseMap: null } },
  ];
  await publish(tx, organizationRecords, [{ id: organization.id, views, urgent: true }]);
}

export async function addDepartment(
  tx: Transaction,
  input: NewDepartment,
): Promise<{ department: Department; admin: User }> {
  const { name, discipline, kind } = input;
  const organization = await findOrInsertOrganization(tx, { name: input.organization, kind });
  await publishOrganization(tx, organization);

  const department = await insertDepartment(tx, { orgId: organization.id, name, discipline });
  if (!department) throw conflict('name_taken', `${organization.name} already has ${name}.`);
  const views = [{ audiences: [audience.everyone], record: department }];
  await publish(tx, departmentRecords, [{ id: department.id, views, urgent: true }]);
  await addDepartmentChannel(tx, department);

  const user = await findOrCreateUser(tx, input.admin);
  if (user.role === 'admin') {
    throw conflict('already_admin', `${user.email} is already the admin of another department.`);
  }
  const admin = await changeUser(tx, user.id, {
    role: 'admin',
    departmentId: department.id,
    orgId: organization.id,
    active: true,
  });
  return { department, admin };
}

/** Any of its admins may, so every department's log tells who did. */
export async function changeOrganization(
  tx: Transaction,
  user: User,
  change: OrganizationChange,
): Promise<Organization> {
  const { orgId } = requireAdmin(user);
  const organization = { ...(await lockOrganization(tx, orgId)), ...change };
  await updateOrganization(tx, organization);
  await publishOrganization(tx, organization);

  const deed = { actorId: user.id, subject: organization.name };
  for (const { id } of await findDepartmentsOf(tx, orgId)) {
    await recordAudit(tx, { ...deed, action: 'organization_changed', departmentId: id });
  }
  return organization;
}
