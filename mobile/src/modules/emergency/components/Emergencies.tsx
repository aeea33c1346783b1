import { router, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { emergencyCaller } from '../caller';
import { useMyEmergency, useOthersEmergencies, useUnseenEmergency } from '../hooks/useEmergencies';
import { AlarmPill } from './AlarmPill';
import { IncomingEmergencyCard } from './IncomingEmergencyCard';
import { MyEmergencyCard } from './MyEmergencyCard';

function OthersEmergencies(): ReactElement | null {
  const emergencies = useOthersEmergencies();
  const isOnTheirScreen = usePathname().startsWith('/emergencies/');
  const unseen = useUnseenEmergency();
  if (unseen) return <IncomingEmergencyCard key={unseen.id} emergency={unseen} />;

  const [newest] = emergencies;
  if (!newest || isOnTheirScreen) return null;
  return (
    <AlarmPill
      label={t('emergency.live', { name: newest.displayName, count: emergencies.length })}
      onPress={() => router.navigate(`/emergencies/${newest.id}`)}
    />
  );
}

/** Keeps my emergency going, and shows every live one above all screens. */
export function Emergencies(): ReactElement {
  const services = useServices();
  const mine = useMyEmergency();
  useEffect(() => emergencyCaller(services).start(), [services]);

  return (
    <>
      {mine && <MyEmergencyCard key={mine.id} emergency={mine} />}
      <OthersEmergencies />
    </>
  );
}
