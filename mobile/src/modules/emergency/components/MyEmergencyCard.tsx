import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { CloudSlashIcon, GpsFixIcon, SirenIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMe } from '@/hooks/useMe';
import { useMyFix } from '@/hooks/useMyFix';
import { useServices } from '@/hooks/useServices';
import { formatClock } from '@/utils/formatTime';
import { emergencyCaller } from '../caller';
import type { MyEmergency } from '../hooks/useEmergencies';
import { whoHasSeen } from '../wording';
import { AlarmCard } from './AlarmCard';
import { AlarmPill } from './AlarmPill';

function PositionNote({ fix }: Pick<MyEmergency, 'fix'>): ReactElement {
  const caller = emergencyCaller(useServices());
  const { shareLocation } = useMe();
  const isOffline = useIsOffline();
  const here = useMyFix();

  function note(): string {
    if (!fix) return t('emergency.mine.noPosition');
    if (isOffline) return t('emergency.mine.positionStuck');
    if (shareLocation) return t('emergency.mine.positionFollows');
    return t('emergency.mine.positionAt', { time: formatClock(fix.recordedAt) });
  }

  return (
    <>
      <Text variant="detail" color="muted">
        {note()}
      </Text>
      {here && !shareLocation && !isOffline && (
        <Button
          variant="plain"
          icon={GpsFixIcon}
          label={t('emergency.mine.sendPosition')}
          onPress={() => caller.sendPosition(here)}
        />
      )}
    </>
  );
}

export function MyEmergencyCard({ emergency }: { emergency: MyEmergency }): ReactElement {
  const { delivery, isCancelled, fix } = emergency;
  const caller = emergencyCaller(useServices());
  const confirm = useConfirm();
  const [hiddenAs, setHiddenAs] = useState<string>();
  const state = isCancelled ? (delivery === 'failed' ? 'cancelFailed' : 'cancelling') : delivery;
  const title = t(`emergency.mine.${state}`);

  async function cancel(): Promise<void> {
    // With large text the card would cover its own question.
    setHiddenAs(state);
    const isConfirmed = await confirm({
      title: t('emergency.mine.cancelTitle'),
      message: t('emergency.mine.cancelMessage'),
      action: t('emergency.mine.cancelAction'),
      cancel: t('emergency.keep'),
      harmless: true,
    });
    setHiddenAs(undefined);
    if (isConfirmed) caller.cancel(emergency);
  }

  // The card comes back by itself when its news changes.
  if (hiddenAs === state) return <AlarmPill label={title} onPress={() => setHiddenAs(undefined)} />;
  return (
    <AlarmCard
      title={title}
      icon={delivery === 'failed' ? CloudSlashIcon : SirenIcon}
      buttons={
        <>
          {!isCancelled && (
            <Button grow variant="outline" label={t('emergency.mine.cancel')} onPress={cancel} />
          )}
          <Button grow label={t('emergency.mine.hide')} onPress={() => setHiddenAs(state)} />
        </>
      }
    >
      <Text aria-live="polite">
        {state === 'sent' ? whoHasSeen(emergency) : t(`emergency.mine.${state}Detail`)}
      </Text>
      {state === 'sent' && <PositionNote fix={fix} />}
    </AlarmCard>
  );
}
