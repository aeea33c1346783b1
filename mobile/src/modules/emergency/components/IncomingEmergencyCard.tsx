import type { Emergency } from '@muster/domain/emergencies/emergency';
import { SECOND_MS } from '@muster/domain/time';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Vibration } from 'react-native';
import { Button } from '@/components/ui/Button';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { acknowledgeEmergency } from '../writes';
import { AlarmCard } from './AlarmCard';
import { EmergencySummary } from './EmergencySummary';

const BUZZ_EVERY_MS = 2 * SECOND_MS;

/** Stays, and buzzes, until it is acknowledged. */
export function IncomingEmergencyCard({ emergency }: { emergency: Emergency }): ReactElement {
  const me = useMe();
  const save = useSave();

  useEffect(() => {
    Vibration.vibrate();
    const timer = setInterval(() => Vibration.vibrate(), BUZZ_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  function acknowledge(): void {
    void save(acknowledgeEmergency(me, emergency));
  }

  function open(): void {
    acknowledge();
    router.navigate(`/emergencies/${emergency.id}`);
  }

  return (
    <AlarmCard
      title={t('emergency.title')}
      buttons={
        <>
          <Button grow variant="outline" label={t('emergency.acknowledge')} onPress={acknowledge} />
          <Button grow label={t('emergency.respond')} onPress={open} />
        </>
      }
    >
      <EmergencySummary emergency={emergency} />
    </AlarmCard>
  );
}
