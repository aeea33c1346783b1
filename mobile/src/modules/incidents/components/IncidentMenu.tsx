import type { WholeIncident } from '@muster/domain/incidents/incident';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import { PencilSimpleIcon, SignInIcon, SignOutIcon, StarIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useIncidentActions } from '../hooks/useIncidentActions';
import { useMayJoin, useMayRun } from '../hooks/useIncidentRights';
import { PersonPicker } from './PersonPicker';

export function IncidentMenu({ incident }: { incident: WholeIncident }): ReactElement {
  const me = useMe();
  const confirm = useConfirm();
  const mayRun = useMayRun(incident);
  const mayJoin = useMayJoin(incident);
  const actions = useIncidentActions(incident.id);
  const [isPickingCommander, setPickingCommander] = useState(false);

  async function leave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.leaveTitle', { title: incident.title }),
      message: t('incidents.leaveMessage'),
      action: t('incidents.leave'),
    });
    if (isConfirmed) await actions.remove('participants', me.id);
  }

  const items = [
    mayRun && {
      icon: PencilSimpleIcon,
      label: t('incidents.edit'),
      onPress: () => router.push(`/incidents/${incident.id}/edit`),
    },
    mayRun && {
      icon: StarIcon,
      label: t('incidents.people.changeCommander'),
      onPress: () => setPickingCommander(true),
    },
    incident.participantIds.includes(me.id) && {
      icon: SignOutIcon,
      label: t('incidents.leave'),
      destructive: true,
      onPress: leave,
    },
    mayJoin && {
      icon: SignInIcon,
      label: t('incidents.join'),
      onPress: () => actions.add('participants', me.id),
    },
  ];

  return (
    <>
      <MenuButton title={incident.title} items={items} />
      {isPickingCommander && (
        <PersonPicker
          title={t('incidents.people.changeCommander')}
          people={incident.participants}
          chosenId={incident.commanderId}
          near={incident}
          onPick={({ id }) => actions.change({ commanderId: id })}
          onClose={() => setPickingCommander(false)}
        />
      )}
    </>
  );
}
