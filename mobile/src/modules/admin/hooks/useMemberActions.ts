import type { MemberChange, StaffRole } from '@muster/domain/accounts/member';
import type { Member } from '@muster/domain/accounts/user';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';

interface MemberActions {
  isBusy: boolean;
  setRole: (role: StaffRole) => Promise<void>;
  deactivate: () => Promise<void>;
  reactivate: () => void;
}

export function useMemberActions(member: Member): MemberActions {
  const { id, displayName: name } = member;
  const isMe = useMe().id === id;
  const { queries } = useServices();
  const confirm = useConfirm();
  const change = useOnlineAction(async (api, { role, active }: MemberChange) => {
    await api.patch(`/members/${id}`, { role, active });
    if (active === false) await queries.invalidateQueries({ queryKey: [`/members/${id}/devices`] });
    if (role) showToast(t('admin.members.roleChanged', { name, role: t(`roles.${role}`) }));
  });

  async function confirmRole(role: StaffRole): Promise<boolean> {
    if (isMe) {
      return confirm({
        title: t('admin.members.stepDownTitle'),
        message: t('admin.members.stepDownMessage'),
        action: t('admin.members.stepDown'),
      });
    }
    if (role !== 'admin') return true;
    return confirm({
      title: t('admin.members.promoteTitle', { name }),
      message: t('admin.members.promoteMessage'),
      action: t('admin.members.promote'),
      harmless: true,
    });
  }

  async function setRole(role: StaffRole): Promise<void> {
    if (role !== member.role && (await confirmRole(role))) change.mutate({ role });
  }

  async function deactivate(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.members.deactivateTitle', { name }),
      message: t('admin.members.deactivateMessage'),
      action: t('admin.members.deactivate'),
    });
    if (isConfirmed) change.mutate({ active: false });
  }

  return {
    isBusy: change.isPending,
    setRole,
    deactivate,
    reactivate: () => change.mutate({ active: true }),
  };
}
