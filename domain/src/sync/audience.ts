import { canDispatch, type Viewer } from '../accounts/roles';

/** A named group of people. Records are published to audiences, and sockets join them as rooms. */
export type Audience = string;

export const audience = {
  everyone: 'everyone',
  /** The organization's staff and its residents. */
  community: (orgId: string): Audience => `community:${orgId}`,
  organizationStaff: (orgId: string): Audience => `staff:${orgId}`,
  organizationDispatchers: (orgId: string): Audience => `all-dispatchers:${orgId}`,
  department: (departmentId: string): Audience => `department:${departmentId}`,
  dispatchers: (departmentId: string): Audience => `dispatchers:${departmentId}`,
  admins: (departmentId: string): Audience => `admins:${departmentId}`,
  user: (userId: string): Audience => `user:${userId}`,
};

export function audiencesOf(viewer: Viewer): Audience[] {
  const { id, orgId, departmentId, role } = viewer;
  const audiences = [audience.everyone, audience.user(id)];
  if (orgId) audiences.push(audience.community(orgId));
  if (!orgId || !departmentId) return audiences;

  audiences.push(audience.organizationStaff(orgId), audience.department(departmentId));
  if (canDispatch(viewer)) {
    audiences.push(audience.organizationDispatchers(orgId), audience.dispatchers(departmentId));
  }
  if (role === 'admin') audiences.push(audience.admins(departmentId));
  return audiences;
}

export function isAmong(viewer: Viewer, audiences: Audience[]): boolean {
  return audiencesOf(viewer).some((held) => audiences.includes(held));
}

/** What some audiences get to see of a record. */
export interface View<Shape> {
  audiences: Audience[];
  record: Shape;
}

/** Views are listed fullest first, and a viewer gets the first that includes them. */
export function pickView<Shape>(views: View<Shape>[], held: Audience[]): Shape | null {
  return views.find((view) => view.audiences.some((name) => held.includes(name)))?.record ?? null;
}
