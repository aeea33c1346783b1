import { canDispatch } from '@muster/domain/accounts/roles';
import { useEffect, useState, type ReactElement } from 'react';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { BroadcastIcon } from '@/components/ui/icons';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import type { Dialling } from '@/modules/calls/activeCall';
import { Stage } from '@/modules/calls/components/Stage';
import { dial, useLine } from '@/modules/calls/line';
import { RecorderDenied } from '@/modules/camera/components/RecorderDenied';
import { Framing } from '../components/Framing';
import { OnAir } from '../components/OnAir';
import { describeEnding } from '../wording';

/** Live for as long as it is mounted, which is only after the framing step let the camera go. */
function Hosting({
  dialling,
  onRestart,
}: {
  dialling: Dialling;
  onRestart: () => void;
}): ReactElement {
  const services = useServices();
  const line = useLine();
  useEffect(() => {
    const broadcast = dial(services, dialling);
    return () => broadcast.end();
  }, [services, dialling]);

  if (!line) return <Loading />;
  const ending = line.dialled === dialling ? line.ending : { reason: 'ended' as const };
  if (!ending) return <OnAir line={line} />;
  if (ending.denied) return <RecorderDenied recorder={ending.denied} />;
  return (
    <Empty
      icon={BroadcastIcon}
      title={t(ending.reason === 'failed' ? 'broadcast.couldNotStart' : 'broadcast.ended')}
      message={ending.reason === 'ended' ? undefined : describeEnding(ending)}
      action={{ label: t('broadcast.startOver'), onPress: onRestart }}
    />
  );
}

export function HostScreen(): ReactElement {
  const [dialling, setDialling] = useState<Dialling | null>(null);
  if (!canDispatch(useMe())) return <NotFoundScreen />;
  if (!dialling) {
    return (
      <Screen
        title={t('broadcast.title')}
        banner={<ConnectionBanner offlineMessage={t('broadcast.offline')} />}
      >
        <Framing onGoLive={setDialling} />
      </Screen>
    );
  }
  return (
    <Stage title={dialling.channelName}>
      <Hosting dialling={dialling} onRestart={() => setDialling(null)} />
    </Stage>
  );
}
