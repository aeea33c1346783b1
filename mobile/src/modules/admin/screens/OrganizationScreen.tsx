import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { HouseIcon, InfoIcon, MapTrifoldIcon, PhoneIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useOrganization } from '@/hooks/useOrganization';
import { AdminPage } from '../components/AdminPage';
import { AwaitedRecord } from '../components/AwaitedRecord';
import { EmergencyNumberDrawer } from '../components/EmergencyNumberDrawer';

export function OrganizationScreen(): ReactElement {
  const organization = useOrganization();
  const [isEditingNumber, setEditingNumber] = useState(false);
  const title = t('admin.organization.title');
  if (!organization) return <AwaitedRecord title={title} />;

  const { name, emergencyNumber, homeView, baseMap } = organization;
  const notSet = t('admin.organization.notSet');
  return (
    <AdminPage title={title} body="rows">
      <Group inset>
        <Banner
          tone="info"
          icon={InfoIcon}
          message={t('admin.organization.appliesToAll', { name })}
        />
      </Group>
      <Row
        icon={PhoneIcon}
        title={t('admin.organization.emergencyNumber')}
        detail={emergencyNumber}
        onPress={() => setEditingNumber(true)}
      />
      <Row
        icon={HouseIcon}
        title={t('admin.homeView.title')}
        detail={homeView ? t('admin.homeView.summary') : notSet}
        onPress={() => router.push('/admin/home-view')}
      />
      <Row
        icon={MapTrifoldIcon}
        title={t('admin.baseMap.title')}
        detail={baseMap ? t(`admin.baseMap.kinds.${baseMap.kind}`) : notSet}
        onPress={() => router.push('/admin/base-map')}
      />
      {isEditingNumber && (
        <EmergencyNumberDrawer
          emergencyNumber={emergencyNumber}
          onClose={() => setEditingNumber(false)}
        />
      )}
    </AdminPage>
  );
}
