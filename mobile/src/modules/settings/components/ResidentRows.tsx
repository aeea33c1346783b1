import { useState, type ReactElement } from 'react';
import { ChoiceDrawer } from '@/components/layouts/ChoiceDrawer';
import { BuildingsIcon, IdentificationBadgeIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useCities } from '@/hooks/useOrganization';
import { useChangeProfile } from '../hooks/useChangeProfile';
import { JoinDrawer } from './JoinDrawer';

export function ResidentRows(): ReactElement {
  const { orgId } = useMe();
  const change = useChangeProfile();
  const [open, setOpen] = useState<'city' | 'join'>();
  const close = (): void => setOpen(undefined);
  const cities = useCities().map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <Row
        icon={BuildingsIcon}
        title={t('auth.city')}
        detail={cities.find(({ value }) => value === orgId)?.label ?? t('auth.cityMissing')}
        onPress={() => setOpen('city')}
      />
      <Row
        icon={IdentificationBadgeIcon}
        title={t('settings.joinDepartment')}
        detail={t('auth.staffDetail')}
        onPress={() => setOpen('join')}
      />
      {open === 'city' && (
        <ChoiceDrawer
          title={t('auth.city')}
          options={cities}
          value={orgId}
          onChange={(id) => change({ orgId: id })}
          onClose={close}
        />
      )}
      {open === 'join' && <JoinDrawer onClose={close} />}
    </>
  );
}
