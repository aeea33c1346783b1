import type { Member } from '@muster/domain/accounts/user';
import type { ReactElement } from 'react';
import { InitialsTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { RolePill } from './RolePill';

interface Props {
  member: Member;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: Props): ReactElement {
  const { id, displayName: name, email, role, active } = member;
  return (
    <Row
      leading={<InitialsTile name={name} />}
      title={useMe().id === id ? t('admin.members.you', { name }) : name}
      detail={email}
      detailLines={1}
      trailing={
        active ? (
          <RolePill role={role} />
        ) : (
          <Pill tone="danger" label={t('admin.members.deactivated')} />
        )
      }
      onPress={onPress}
    />
  );
}
