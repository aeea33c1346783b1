import { isSeenBy } from '@muster/domain/incidents/access';
import type { WholeIncident } from '@muster/domain/incidents/incident';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import type { ReactElement } from 'react';
import { MenuButton } from '@/components/layouts/MenuButton';
import { Banner } from '@/components/ui/Banner';
import { EyeSlashIcon, LinkBreakIcon, ShareNetworkIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { ObjectRow } from '@/modules/objects/components/ObjectRow';
import { joinNames } from '@/utils/joinNames';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { useMayRun } from '../../hooks/useIncidentRights';

interface Props {
  incident: WholeIncident;
  object: MapObject;
}

export function LinkedObjectRow({ incident, object }: Props): ReactElement {
  const { id, title } = object;
  const me = useMe();
  const nameOf = useDepartmentName();
  const confirm = useConfirm();
  const mayRun = useMayRun(incident);
  const actions = useIncidentActions(incident.id);

  const departments = joinNames(
    incident.departmentIds.filter((each) => !isSeenBy(each, object)).map(nameOf),
  );
  const mayShare = departments !== '' && mayRun && mayChangeObject(me, object);

  async function share(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('incidents.links.shareTitle', { title }),
      message: t('incidents.links.shareMessage', { departments }),
      action: t('incidents.links.shareShort'),
      harmless: true,
    });
    if (isConfirmed) await actions.share(id);
  }

  const items = [
    mayShare && {
      icon: ShareNetworkIcon,
      label: t('incidents.links.share'),
      detail: departments,
      onPress: () => actions.share(id),
    },
    {
      icon: LinkBreakIcon,
      label: t('incidents.links.unlink'),
      onPress: () => actions.remove('objects', id),
    },
  ];
  const menu = (
    <MenuButton title={title} label={t('incidents.links.actions', { title })} items={items} />
  );
  return (
    <>
      <ObjectRow object={object} control={mayRun && menu} />
      {departments !== '' && (
        <Banner
          shape="strip"
          tone="muted"
          icon={EyeSlashIcon}
          message={t('incidents.links.hiddenFrom', { departments })}
          action={mayShare ? { label: t('incidents.links.shareShort'), onPress: share } : undefined}
        />
      )}
    </>
  );
}
