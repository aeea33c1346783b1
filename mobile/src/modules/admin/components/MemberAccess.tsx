import { isLastAdmin, staffRoleSchema } from '@muster/domain/accounts/member';
import type { Member } from '@muster/domain/accounts/user';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { FactRow } from '@/components/ui/FactRow';
import { Field } from '@/components/ui/Field';
import { InfoIcon, ProhibitIcon, UserMinusIcon, UserPlusIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useMemberActions } from '../hooks/useMemberActions';
import { useOwnMembers } from '../hooks/useOwnMembers';

export function MemberAccess({ member }: { member: Member }): ReactElement {
  const { isBusy, setRole, deactivate, reactivate } = useMemberActions(member);
  const mustStay = isLastAdmin(member.id, useOwnMembers());
  const toggle = member.active
    ? { icon: UserMinusIcon, label: t('admin.members.deactivate'), onPress: deactivate }
    : { icon: UserPlusIcon, label: t('admin.members.reactivate'), onPress: reactivate };

  return (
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
      {!mustStay && <Button variant="outline" disabled={isBusy} {...toggle} />}
    </Group>
  );
}
