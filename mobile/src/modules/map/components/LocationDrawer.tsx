import type { ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { askForLocation } from '@/services/myLocation';
import { myLocationStore } from '@/store/myLocation';

interface Props {
  /** The user went on to the system's prompt or its Settings. */
  onAsked: () => void;
  onClose: () => void;
}

/** Says why Muster wants the location, before the system asks. */
export function LocationDrawer({ onAsked, onClose }: Props): ReactElement {
  const services = useServices();
  const isDenied = useStored(myLocationStore, ({ access }) => access?.permission === 'denied');

  function ask(): void {
    onAsked();
    askForLocation(services).catch(services.device.reportError);
  }

  return (
    <Drawer
      title={t('map.location.title')}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={t('common.notNow')} onPress={onClose} />
          <Button
            grow
            label={t(isDenied ? 'common.openSettings' : 'common.continue')}
            onPress={ask}
          />
        </>
      }
    >
      <Text>{t('map.location.why')}</Text>
      <Text color="muted">{t('map.location.private')}</Text>
    </Drawer>
  );
}
