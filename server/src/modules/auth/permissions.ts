import { canDispatch, isStaff } from '@muster/domain/accounts/roles';
import type { StaffUser, User } from '@muster/domain/accounts/user';
import { forbidden } from '../../refusals';

export function requireStaff(user: User): StaffUser {
  if (!isStaff(user)) throw forbidden('Only department staff can do that.');
  return user;
}

export function requireDispatcher(user: User): StaffUser {
  if (!canDispatch(user)) throw forbidden('Only a dispatcher or an admin can do that.');
  return requireStaff(user);
}

export function requireAdmin(user: User): StaffUser {
  if (user.role !== 'admin') throw forbidden('Only an admin can do that.');
  return requireStaff(user);
}
