import type { LatLng } from '@muster/domain/geometry/schema';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { GpsFixIcon, GpsSlashIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { myLocationStore } from '@/store/myLocation';
import { LocationDrawer } from './LocationDrawer';

/** A fix that comes later than this would move the map under someone who has gone on working. */
const PATIENCE_MS = 15_000;

interface Props {
  label: string;
  onLocate: (place: LatLng) => void;
}

/** Gives my position, first explaining and asking for the permission if it must. */
export function LocateButton({ label, onLocate }: Props): ReactElement {
  const location = useServices().stores.get(myLocationStore);
  const isAllowed = useStored(myLocationStore, ({ access }) => access?.permission === 'granted');
  const [step, setStep] = useState<'idle' | 'explaining' | 'waiting'>('idle');
  const locate = useEffectEvent(onLocate);

  useEffect(() => {
    if (step !== 'waiting') return;
    const timer = setTimeout(() => setStep('idle'), PATIENCE_MS);
    const unsubscribe = location.subscribe(({ fix }) => {
      if (!fix) return;
      unsubscribe();
      setStep('idle');
      locate(fix);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [step, location]);

  function press(): void {
    const { fix } = location.getState();
    if (fix) return onLocate(fix);
    if (isAllowed) showToast(t('map.location.finding'));
    setStep(isAllowed ? 'waiting' : 'explaining');
  }

  return (
    <>
      <IconButton
        floating
        icon={isAllowed ? GpsFixIcon : GpsSlashIcon}
        label={label}
        onPress={press}
      />
      {step === 'explaining' && (
        <LocationDrawer onAsked={() => setStep('waiting')} onClose={() => setStep('idle')} />
      )}
    </>
  );
}
