import { alertRadiusSchema } from '@muster/domain/accounts/user';
import { limits } from '@muster/domain/limits';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { DistanceField } from '@/components/ui/DistanceField';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';
import { useChangeProfile } from '../hooks/useChangeProfile';

// The imperial ones are the whole metres that read as round feet and miles.
const PRESETS_M = {
  metric: [100, 250, 500, 1000, 2000, 5000, 10_000],
  imperial: [122, 183, 762, 1610, 3219, 4828, 9656],
};

export function RadiusDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const units = useUnits();
  const change = useChangeProfile();
  const [metres, setMetres] = useState(useMe().alertRadiusM);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { data: alertRadiusM, error } = alertRadiusSchema.safeParse(metres);

  async function submit(): Promise<void> {
    setSubmitted(true);
    if (alertRadiusM && (await change({ alertRadiusM }))) onClose();
  }

  return (
    <Drawer
      title={t('settings.alertRadius')}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} onPress={submit} />}
    >
      <Group gap="lg">
        <Text color="muted">{t('settings.alertRadiusHelp')}</Text>
        <Chips
          options={PRESETS_M[units].map((value) => ({
            value,
            label: formatDistance(value, units),
          }))}
          chosen={[metres]}
          onPress={setMetres}
        />
        <DistanceField
          label={t('settings.radius')}
          metres={metres}
          onChange={setMetres}
          isRefused={wasSubmitted && !!error}
          leastM={limits.minAlertRadiusM}
          mostM={limits.maxAlertRadiusM}
        />
      </Group>
    </Drawer>
  );
}
