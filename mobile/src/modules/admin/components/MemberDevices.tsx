import type { MemberDevice } from '@muster/domain/accounts/member';
import type { Member } from '@muster/domain/accounts/user';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts/List';
import { Button } from '@/components/ui/Button';
import { DeviceMobileIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useFetchedList } from '@/hooks/useFetchedList';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { formatDay, formatMoment } from '@/utils/formatTime';

interface Props {
  member: Member;
  /** Scrolls with the list. */
  above: ReactElement;
}

function nameOf(device: MemberDevice): string {
  return device.name || t('admin.devices.unnamed');
}

function describeUse({ createdAt, lastSeenAt }: MemberDevice): string {
  return [
    t('admin.devices.signedIn', { when: formatMoment(createdAt) }),
    t('admin.devices.lastUsed', { when: formatDay(lastSeenAt) }),
  ].join('\n');
}

export function MemberDevices({ member, above }: Props): ReactElement {
  const path = `/members/${member.id}/devices`;
  const devices = useFetchedList<MemberDevice>(path);
  const confirm = useConfirm();
  const revocation = useOnlineAction(async (api, id: string) => {
    await api.delete(`${path}/${id}`);
    await devices.refresh();
  });

  async function revoke(device: MemberDevice): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.devices.revokeTitle', { device: nameOf(device) }),
      message: t('admin.devices.revokeMessage', { name: member.displayName }),
      action: t('admin.devices.revoke'),
    });
    if (isConfirmed) revocation.mutate(device.id);
  }

  return (
    <List
      {...devices}
      header={
        <>
          {above}
          <SectionTitle inset title={t('admin.devices.title')} />
        </>
      }
      empty={{ icon: DeviceMobileIcon, title: t('admin.devices.none') }}
      renderItem={(device) => (
        <Row
          icon={DeviceMobileIcon}
          title={nameOf(device)}
          detail={describeUse(device)}
          trailing={
            device.isCurrent ? (
              <Pill tone="action" label={t('admin.devices.thisPhone')} />
            ) : (
              <Button
                variant="plain"
                label={t('admin.devices.revoke')}
                busy={revocation.isPending && revocation.variables === device.id}
                onPress={() => revoke(device)}
              />
            )
          }
        />
      )}
    />
  );
}
