import { isLastAdmin, staffRoleSchema } from '@muster/domain/accounts/member';
import type { Member } from '@muster/domain/accounts/user';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { FactRow } from '@/components/ui/FactRow';
import { Field } from '@/components/ui/Field';
import { InfoIcon, ProhibitIcon, UserMinusIcon, UserPlusIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { t } from '@/configs/translations';
import { useMemberActions } from '../hooks/useMemberActions';
import { useOwnMembers } from '../hooks/useOwnMembers';

export function MemberAccess({ member }: { member: Member }): ReactElement {
  const { isBusy, setRole, deactivate, reactivate } = useMemberActions(member);
  const mustStay = isLastAdmin(member.id, useOwnMembers());

  return (
    <>
      <Group inset gap="lg">
        {mustStay && <Banner tone="info" icon={InfoIcon} message={t('admin.members.lastAdmin')} />}
        {!member.active && (
          <Banner tone="danger" icon={ProhibitIcon} message={t('admin.members.cannotSignIn')} />
        )}
        <FactRow label={t('auth.email')} value={member.email ?? ''} />
        <Field label={t('admin.members.role')}>
          {staffRoleSchema.options.map((role) => (
            <ChoiceCard
              key={role}
              title={t(`roles.${role}`)}
              detail={t(`admin.members.roleDetails.${role}`)}
              checked={role === member.role}
              disabled={role !== member.role && (mustStay || isBusy)}
              onPress={() => setRole(role)}
            />
          ))}
        </Field>
      </Group>
      {member.active && !mustStay && (
        <Row
          icon={UserMinusIcon}
          iconColor="danger"
          title={t('admin.members.deactivate')}
          detail={t('admin.members.deactivateDetail')}
          onPress={deactivate}
        />
      )}
      {!member.active && (
        <Row
          icon={UserPlusIcon}
          iconColor="action"
          title={t('admin.members.reactivate')}
          detail={t('admin.members.reactivateDetail')}
          onPress={reactivate}
        />
      )}
    </>
  );
}
