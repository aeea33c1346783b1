import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { TrashIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';
import { describeFailure } from '@/services/failure';

export function DeleteAccountRow(): ReactElement {
  const { api, account } = useServices();
  const me = useMe();
  const isOffline = useIsOffline();
  const { waiting, stuck } = useSyncCounts();
  const confirm = useConfirm();

  async function deleteAccount(): Promise<void> {
    const sentences = [
      t('auth.deletion.message'),
      t(isStaff(me) ? 'auth.deletion.staffKeeps' : 'auth.deletion.residentKeeps'),
      waiting + stuck > 0 && t('auth.deletion.losesUnsent'),
    ];
    const isConfirmed = await confirm({
      title: t('auth.deletion.question', { email: me.email }),
      message: sentences.filter(Boolean).join('\n\n'),
      action: t('common.delete'),
    });
    if (!isConfirmed) return;
    try {
      await api.delete('/me');
      await account.signOut();
      showToast(t('auth.deletion.done'));
    } catch (error) {
      showToast(describeFailure(error), { tone: 'danger' });
    }
  }

  return (
    <Row
      icon={TrashIcon}
      iconColor="danger"
      title={t('auth.deletion.title')}
      detail={t(isOffline ? 'auth.deletion.offline' : 'auth.deletion.summary')}
      onPress={isOffline ? undefined : deleteAccount}
    />
  );
}
