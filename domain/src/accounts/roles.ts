import { z } from 'zod';

export const roleSchema = z.enum(['responder', 'dispatcher', 'admin', 'resident']);
export type Role = z.infer<typeof roleSchema>;

/** The part of a user that decides what they may see and do. */
export interface Viewer {
  id: string;
  role: Role;
  departmentId: string | null;
  orgId: string | null;
}

export type Staff<Person extends Viewer> = Person & { departmentId: string; orgId: string };

export function isStaff<Person extends Viewer>(viewer: Person): viewer is Staff<Person> {
  return viewer.role !== 'resident';
}

export function canDispatch(viewer: Viewer): boolean {
  return viewer.role === 'dispatcher' || viewer.role === 'admin';
}
