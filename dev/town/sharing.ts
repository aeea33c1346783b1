import type { User } from '@muster/domain/accounts/user';

/** Shares an object with these members' departments. */
export function sharedWith(...members: User[]): { visibility: 'shared'; sharedWith: string[] } {
  return {
    visibility: 'shared',
    sharedWith: members.flatMap((member) => member.departmentId ?? []),
  };
}
