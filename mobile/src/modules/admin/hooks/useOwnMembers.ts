import { memberRecords, type Member } from '@muster/domain/accounts/user';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';

/** The department's members by name, with the deactivated last. */
export function useOwnMembers(): Member[] {
  const { departmentId } = useMe();
  const members = useRecords(memberRecords);
  return useMemo(
    () =>
      members
        .filter((member) => member.departmentId === departmentId)
        .sort(
          (a, b) =>
            Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName),
        ),
    [members, departmentId],
  );
}
