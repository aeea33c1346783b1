import type { Byline, Readership } from '@muster/domain/conversations/readership';
import { organizationRecords } from '@muster/domain/organizations/organization';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useRecord } from '@/hooks/useRecords';
import { joinNames } from '@/utils/joinNames';
import { joinParts } from '@/utils/joinParts';

export function useDepartmentList(ids: string[]): string {
  return joinNames(ids.map(useDepartmentName()));
}

/** A sentence that says who reads something. */
export function useWhoReads({ scope, orgId, departmentIds }: Readership): string {
  const organization = useRecord(organizationRecords, orgId)?.name;
  const departments = useDepartmentList(departmentIds);
  if (scope === 'public') return t('chat.readers.public', { organization });
  if (scope === 'incident') return t('chat.readers.incident', { departments });
  return t('chat.readers.departments', { departments });
}

/** "Gas crew 2 · Utilities" */
export function useByline({ authorName, authorDeptId }: Byline): string {
  return joinParts(authorName, useDepartmentName()(authorDeptId));
}
