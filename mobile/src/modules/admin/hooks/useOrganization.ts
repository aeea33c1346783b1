import {
  organizationRecords,
  type Organization,
  type OrganizationChange,
} from '@muster/domain/organizations/organization';
import type { UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useRecord } from '@/hooks/useRecords';

export function useOrganization(): Organization | undefined {
  return useRecord(organizationRecords, useMe().orgId);
}

export function useChangeOrganization(): UseMutationResult<void, Error, OrganizationChange> {
  return useOnlineAction(async (api, change: OrganizationChange) => {
    await api.patch('/organization', change);
    showToast(t('admin.organization.saved'));
  });
}
