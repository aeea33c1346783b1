import type { Participant } from '@muster/domain/incidents/incident';
import type { ReactElement } from 'react';
import { MenuDrawer } from '@/components/layouts/MenuDrawer';
import { StarIcon, UserMinusIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useIncidentActions } from '../../hooks/useIncidentActions';

interface Props {
  incidentId: string;
  person: Participant;
  onClose: () => void;
}

export function PersonMenu({
  incidentId,
  person: { id, displayName },
  onClose,
}: Props): ReactElement {
  const confirm = useConfirm();
  const actions = useIncidentActions(incidentId);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.people.removeTitle', { name: displayName }),
      message: t('incidents.people.removeMessage'),
      action: t('common.remove'),
    });
    if (isConfirmed) await actions.remove('participants', id);
  }

  const items = [
    {
      icon: StarIcon,
      label: t('incidents.people.giveCommand'),
      onPress: () => actions.change({ commanderId: id }),
    },
    {
      icon: UserMinusIcon,
      label: t('incidents.people.remove'),
      destructive: true,
      onPress: remove,
    },
  ];
  return <MenuDrawer title={displayName} items={items} onClose={onClose} />;
}
