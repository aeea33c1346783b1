import { isStaff } from '@muster/domain/accounts/roles';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Steps } from '@/components/layouts/Steps';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { useSetStored, useStored } from '@/hooks/useStored';
import { useChangeProfile } from '@/modules/settings/hooks/useChangeProfile';
import { askForLocation } from '@/services/myLocation';
import type { Services } from '@/services/services';
import { myLocationStore } from '@/store/myLocation';
import { sessionStore } from '@/store/session';
import { warningChoicesStore } from '../stores';
import { askFor } from '../tracking';

type Step = 'location' | 'notifications' | 'sharing';

async function allowLocationAlways(services: Services): Promise<void> {
  await askForLocation(services);
  const { access } = services.stores.get(myLocationStore).getState();
  if (access?.permission === 'granted') await askFor(services, 'tracking');
}

function SetUpDrawer(): ReactElement {
  const services = useServices();
  const me = useMe();
  const change = useChangeProfile();
  const setSession = useSetStored(sessionStore);
  const choose = useSetStored(warningChoicesStore);
  const [offersSharing] = useState(isStaff(me) && !me.shareLocation);
  const [wantsWarnings, setWantsWarnings] = useState(false);
  const [step, setStep] = useState<Step>('location');
  const [isAsking, setAsking] = useState(false);

  const steps: Step[] = ['location', 'notifications'];
  if (offersSharing) steps.push('sharing');
  const requests: Record<Step, () => Promise<unknown>> = {
    location: () => allowLocationAlways(services),
    notifications: () => askFor(services, 'notifications'),
    sharing: () => change({ shareLocation: true }),
  };

  function finish(): void {
    choose({ inBackground: wantsWarnings });
    setSession({ needsSetUp: false });
  }

  function goOn(): void {
    const next = steps[steps.indexOf(step) + 1];
    if (next) setStep(next);
    else finish();
  }

  async function accept(): Promise<void> {
    if (step === 'location') setWantsWarnings(true);
    setAsking(true);
    await requests[step]().catch(services.device.reportError);
    setAsking(false);
    goOn();
  }

  return (
    <Drawer
      title={t('warnings.setUp.title')}
      onClose={finish}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label={t('common.notNow')}
            disabled={isAsking}
            onPress={goOn}
          />
          <Button
            grow
            label={t(`warnings.setUp.${step}.accept`)}
            busy={isAsking}
            onPress={accept}
          />
        </>
      }
    >
      <Steps
        labels={steps.map((each) => t(`warnings.setUp.${each}.step`))}
        current={steps.indexOf(step)}
      />
      <Text variant="header">{t(`warnings.setUp.${step}.title`)}</Text>
      <Text color="muted">{t(`warnings.setUp.${step}.reason`)}</Text>
    </Drawer>
  );
}

/** Offers warnings and location sharing after sign-in, and explains each permission before it is asked. */
export function SetUpOffer(): ReactElement | null {
  return useStored(sessionStore, ({ needsSetUp }) => needsSetUp) ? <SetUpDrawer /> : null;
}
