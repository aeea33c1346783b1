import type { ReactElement } from 'react';
import { SignOutIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { useMyEmergency } from '@/modules/emergency/hooks/useEmergencies';
import { useSyncCounts } from '@/modules/sync/hooks/useSyncCounts';

export function SignOutRow(): ReactElement {
  const { account, device } = useServices();
  const { displayName, email } = useMe();
  const { waiting, stuck } = useSyncCounts();
  const emergency = useMyEmergency();
  const confirm = useConfirm();
  const count = waiting + stuck;

  async function signOut(): Promise<void> {
    const sentences = [
      emergency && t('settings.signOutInEmergency'),
      count > 0 && t('settings.signOutLoses', { count }),
      t('settings.signOutMessage'),
    ];
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle', { name: displayName }),
      message: sentences.filter(Boolean).join('\n\n'),
      action: t(count > 0 ? 'settings.signOutAnyway' : 'settings.signOut'),
    });
    if (isConfirmed) await account.signOut().catch(device.reportError);
  }

  return (
    <Row
      icon={SignOutIcon}
      iconColor="danger"
      title={t('settings.signOut')}
      detail={email}
      onPress={signOut}
    />
  );
}
