import { type OrganizationChange } from '@muster/domain/organizations/organization';
import type { UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';

export function useChangeOrganization(): UseMutationResult<void, Error, OrganizationChange> {
  return useOnlineAction(async (api, change: OrganizationChange) => {
    await api.patch('/organization', change);
    showToast(t('admin.organization.saved'));
  });
}
