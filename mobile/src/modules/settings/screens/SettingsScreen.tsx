import { isStaff } from '@muster/domain/accounts/roles';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Screen } from '@/components/layouts/Screen';
import { BellRingingIcon, BroadcastIcon, CrosshairIcon, UserIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useStored } from '@/hooks/useStored';
import { useUnits } from '@/hooks/useUnits';
import { LocationDrawer } from '@/modules/map/components/LocationDrawer';
import { myLocationStore } from '@/store/myLocation';
import { formatDistance } from '@/utils/formatDistance';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { DisplaySettings } from '../components/DisplaySettings';
import { NameDrawer } from '../components/NameDrawer';
import { RadiusDrawer } from '../components/RadiusDrawer';
import { ResidentRows } from '../components/ResidentRows';
import { SignOutRow } from '../components/SignOutRow';
import { useChangeProfile } from '../hooks/useChangeProfile';

function SharingSwitch(): ReactElement {
  const { shareLocation } = useMe();
  const change = useChangeProfile();
  const isAllowed = useStored(myLocationStore, ({ access }) => access?.permission === 'granted');
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <Group inset>
      <SwitchRow
        icon={BroadcastIcon}
        iconColor={shareLocation ? 'action' : 'muted'}
        title={t('settings.shareLocation')}
        detail={t(shareLocation && !isAllowed ? 'settings.shareBlocked' : 'settings.shareDetail')}
        value={shareLocation}
        onChange={(isOn) => {
          void change({ shareLocation: isOn });
          setAsking(isOn && !isAllowed);
        }}
      />
      {isAsking && <LocationDrawer onAsked={close} onClose={close} />}
    </Group>
  );
}

export function SettingsScreen(): ReactElement {
  const me = useMe();
  const units = useUnits();
  const [open, setOpen] = useState<'name' | 'radius'>();
  const close = (): void => setOpen(undefined);
  const followed = useRecords(objectTypeRecords).filter(({ id }) =>
    me.followedTypeIds.includes(id),
  );

  return (
    <Screen title={t('settings.title')} body="rows">
      {isStaff(me) && <SharingSwitch />}
      <Row
        icon={CrosshairIcon}
        title={t('settings.alertRadius')}
        detail={t('settings.warnWithin', { distance: formatDistance(me.alertRadiusM, units) })}
        onPress={() => setOpen('radius')}
      />
      <Row
        icon={BellRingingIcon}
        title={t('settings.followedTypes')}
        detail={followed.map(({ name }) => name).join(', ') || t('settings.onlyHazards')}
        detailLines={2}
        onPress={() => router.push('/settings/followed-types')}
      />

      <SectionTitle inset title={t('settings.display')} />
      <DisplaySettings />

      <SectionTitle inset title={t('settings.account')} />
      <Row
        icon={UserIcon}
        title={t('settings.name')}
        detail={me.displayName}
        onPress={() => setOpen('name')}
      />
      {!isStaff(me) && <ResidentRows />}
      <SignOutRow />
      <DeleteAccountRow />

      {open === 'name' && <NameDrawer onClose={close} />}
      {open === 'radius' && <RadiusDrawer onClose={close} />}
    </Screen>
  );
}
