import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { useSetStored, useStored } from '@/hooks/useStored';
import { preferencesStore } from '@/store/preferences';

const UNITS = ['metric', 'imperial'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

/** These belong to the phone, whoever is signed in. */
export function DisplaySettings(): ReactElement {
  const preferences = useStored(preferencesStore, (state) => state);
  const setPreferences = useSetStored(preferencesStore);
  return (
    <Group inset gap="lg">
      <Field label={t('settings.units')}>
        <Chips
          options={UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          chosen={[preferences.units]}
          onPress={(units) => setPreferences({ units })}
        />
      </Field>
      <Field label={t('settings.appearance')}>
        <Chips
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          chosen={[preferences.appearance]}
          onPress={(appearance) => setPreferences({ appearance })}
        />
      </Field>
    </Group>
  );
}
