import type { User } from '@muster/domain/accounts/user';
import type { Transaction } from '@muster/server/database/transaction';
import { changeUser, findOrCreateUser } from '@muster/server/modules/accounts/service';
import { addDepartment } from '@muster/server/modules/organizations/service';
import { demoAccounts, demoDepartments, type AccountKey, type DepartmentKey } from './accounts';

export type People = Record<AccountKey, User>;

export async function seedPeople(tx: Transaction): Promise<People> {
  const people: Record<string, User> = {};
  const memberships = new Map<DepartmentKey | undefined, Pick<User, 'departmentId' | 'orgId'>>();

  for (const [key, { name, email, role, department }] of Object.entries(demoAccounts)) {
    if (department && role === 'admin') {
      const { admin } = await addDepartment(tx, { ...demoDepartments[department], admin: email });
      memberships.set(department, { departmentId: admin.departmentId, orgId: admin.orgId });
    }
    const { id } = await findOrCreateUser(tx, email);
    people[key] = await changeUser(tx, id, {
      ...memberships.get(department),
      role,
      displayName: name,
      isNamed: true,
    });
  }
  return people as People;
}
