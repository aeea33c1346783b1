import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSetStored, useStored } from '@/hooks/useStored';
import { useChangeProfile } from '@/modules/settings/hooks/useChangeProfile';
import { warningChoicesStore } from '../stores';

/** Stops background tracking and location sharing together, which also takes the marker off the map. */
export function ShiftSwitch(): ReactElement {
  const me = useMe();
  const change = useChangeProfile();
  const { inBackground, isSharingPaused } = useStored(warningChoicesStore, (state) => state);
  const choose = useSetStored(warningChoicesStore);

  async function startShift(): Promise<void> {
    choose({ inBackground: true, isSharingPaused: false });
    if (isSharingPaused) await change({ shareLocation: true });
  }

  async function endShift(): Promise<void> {
    choose({ inBackground: false, isSharingPaused: me.shareLocation });
    if (me.shareLocation) await change({ shareLocation: false });
  }

  function detail(): string {
    if (!isStaff(me)) return t('warnings.readiness.battery');
    if (inBackground && me.shareLocation) return t('warnings.readiness.stopsSharing');
    if (isSharingPaused && !me.shareLocation) return t('warnings.readiness.resumesSharing');
    return t('warnings.readiness.endOfShift');
  }

  return (
    <SwitchRow
      icon={ShieldCheckIcon}
      title={t('warnings.readiness.inBackground')}
      detail={detail()}
      value={inBackground}
      onChange={(isOn) => void (isOn ? startShift() : endShift())}
    />
  );
}
