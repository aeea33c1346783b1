import type { Incident } from '@muster/domain/incidents/incident';
import { peopleWhoAre } from '@muster/domain/incidents/rollCall';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { HandWavingIcon, LifebuoyIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useRollCall } from '../../hooks/useIncidentParts';

interface Props {
  incident: Incident;
  onShow: () => void;
}

/** Shows for as long as anyone is unaccounted for. */
export function RollCallBanner({ incident, onShow }: Props): ReactElement | null {
  const rollCall = useRollCall(incident.id);
  if (!rollCall || incident.state === 'closed') return null;

  const action = { label: t('incidents.rollCall.show'), onPress: onShow };
  const names = peopleWhoAre('help', rollCall)
    .map(({ displayName }) => displayName)
    .join(', ');
  if (names) {
    const message = t('incidents.rollCall.needsHelp', { names });
    return <Banner tone="danger" icon={LifebuoyIcon} message={message} action={action} />;
  }

  const count = peopleWhoAre('waiting', rollCall).length;
  if (count === 0) return null;
  const message = t('incidents.rollCall.waitingFor', { count });
  return <Banner tone="pending" icon={HandWavingIcon} message={message} action={action} />;
}
