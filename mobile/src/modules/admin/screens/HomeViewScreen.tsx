import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HouseIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useLeave } from '@/hooks/useLeave';
import { useOrganization } from '@/hooks/useOrganization';
import { useServices } from '@/hooks/useServices';
import { LocateButton } from '@/modules/map/components/LocateButton';
import { MapCanvas, type MapHandle } from '@/modules/map/components/MapCanvas';
import { spacing } from '@/styles/theme';
import { AdminPage } from '../components/AdminPage';
import { AwaitedRecord } from '../components/AwaitedRecord';
import { useChangeOrganization } from '../hooks/useChangeOrganization';

const TOWN_ZOOM = 13;

export function HomeViewScreen(): ReactElement {
  const hasMap = useServices().device.map.isAvailable;
  const organization = useOrganization();
  const change = useChangeOrganization();
  const leave = useLeave();
  const map = useRef<MapHandle>(null);
  if (!organization) return <AwaitedRecord title={t('admin.homeView.title')} />;

  function save(): void {
    change.mutate({ homeView: map.current?.camera() }, { onSuccess: () => leave() });
  }

  return (
    <AdminPage
      title={t('admin.homeView.title')}
      kind="form"
      body="fixed"
      top={<Banner shape="strip" tone="info" icon={HouseIcon} message={t('admin.homeView.hint')} />}
      footer={
        <Button
          grow
          label={t('admin.homeView.use')}
          disabled={!hasMap}
          busy={change.isPending}
          onPress={save}
        />
      }
    >
      <MapCanvas ref={map} start={organization.homeView} />
      <View style={styles.locate}>
        <LocateButton
          label={t('admin.homeView.locate')}
          onLocate={({ lat, lng }) => map.current?.moveTo({ lat, lng, zoom: TOWN_ZOOM })}
        />
      </View>
    </AdminPage>
  );
}

const styles = StyleSheet.create({
  locate: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
