import { z } from 'zod';
import type { Staff, Viewer } from '../accounts/roles';
import type { StaffUser } from '../accounts/user';
import { idSchema } from '../input/fields';
import { limits } from '../limits';
import { audience, isAmong, type Audience, type View } from '../sync/audience';

export const readershipSchema = z.object({
  orgId: idSchema,
  ownerDeptId: idSchema,
  /** The owner is always among them. */
  departmentIds: z.array(idSchema),
});

/** Who reads a chat channel or a board post. */
export interface Readership extends z.infer<typeof readershipSchema> {
  scope: 'incident' | 'department' | 'internal' | 'cross_agency' | 'public';
  memberIds?: string[];
  dispatcherIds?: string[] | null;
}

/** What an author picks. */
export type ReadershipChoice = Pick<Readership, 'scope' | 'departmentIds'>;

export const pickedDepartmentsSchema = z.array(idSchema).max(limits.sharedDepartments).default([]);

export function needsPartners(choice: ReadershipChoice, context: z.RefinementCtx): void {
  if (choice.scope !== 'cross_agency' || choice.departmentIds.length > 0) return;
  const message = 'Choose at least one department.';
  context.addIssue({ code: 'custom', path: ['departmentIds'], message });
}

export function buildReadership(
  { scope, departmentIds }: ReadershipChoice,
  { orgId, departmentId }: Staff<Viewer>,
): z.infer<typeof readershipSchema> {
  const partnerIds = scope === 'cross_agency' ? departmentIds : [];
  return {
    orgId,
    ownerDeptId: departmentId,
    departmentIds: [...new Set([departmentId, ...partnerIds])],
  };
}

export function readersOf(readership: Readership): Audience[] {
  const { scope, orgId, departmentIds, memberIds = [], dispatcherIds } = readership;
  if (scope === 'public') return [audience.community(orgId)];
  if (scope !== 'incident') return departmentIds.map(audience.department);
  const dispatchers = dispatcherIds?.map(audience.user) ?? departmentIds.map(audience.dispatchers);
  return [...new Set([...dispatchers, ...memberIds.map(audience.user)])];
}

export function mayRead(viewer: Viewer, readership: Readership): boolean {
  return isAmong(viewer, readersOf(readership));
}

export const bylineSchema = z.object({
  /** Null for residents, who are told only the department. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  authorDeptId: idSchema,
});
export type Byline = z.infer<typeof bylineSchema>;

export function bylineOf(author: StaffUser): Byline {
  return { authorId: author.id, authorName: author.displayName, authorDeptId: author.departmentId };
}

export function viewsWithin<Entry extends Byline>(
  readership: Readership,
  record: Entry,
): View<Entry>[] {
  const audiences = readersOf(readership);
  if (readership.scope !== 'public') return [{ audiences, record }];
  return [
    { audiences: [audience.organizationStaff(readership.orgId)], record },
    { audiences, record: { ...record, authorId: null, authorName: null } },
  ];
}
