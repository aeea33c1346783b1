import { grantedRoleSchema, type JoinCode } from '@muster/domain/accounts/joinCode';
import { limits } from '@muster/domain/limits';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';

const LIFETIMES_IN_DAYS: number[] = [1, 7, 30, limits.joinCodeDays];

interface Props {
  onMade: (joinCode: JoinCode) => void;
  onClose: () => void;
}

export function NewJoinCodeDrawer({ onMade, onClose }: Props): ReactElement {
  const [role, setRole] = useState<JoinCode['role']>('responder');
  const [days, setDays] = useState(7);
  const make = useOnlineAction(async (api) => {
    onMade((await api.post<JoinCode>('/join-codes', { role, days })).data);
  });

  return (
    <Drawer
      title={t('admin.joinCodes.new')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('admin.joinCodes.make')}
          busy={make.isPending}
          onPress={make.mutate}
        />
      }
    >
      <Group gap="lg">
        <Field label={t('admin.joinCodes.grants')}>
          {grantedRoleSchema.options.map((each) => (
            <ChoiceCard
              key={each}
              title={t(`roles.${each}`)}
              detail={t(`admin.members.roleDetails.${each}`)}
              checked={each === role}
              onPress={() => setRole(each)}
            />
          ))}
        </Field>
        <Field label={t('admin.joinCodes.lasts')}>
          <Chips
            options={LIFETIMES_IN_DAYS.map((count) => ({
              value: count,
              label: t('time.days', { count }),
            }))}
            chosen={[days]}
            onPress={setDays}
          />
        </Field>
      </Group>
    </Drawer>
  );
}
