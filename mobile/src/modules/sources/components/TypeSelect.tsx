import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { InfoIcon } from '@/components/ui/icons';
import { SelectField } from '@/components/ui/SelectField';
import { glyphFor } from '@/components/ui/typeGlyphs';
import { t } from '@/configs/translations';
import { useOwnTypes } from '@/modules/objectTypes/hooks/useOwnTypes';

interface Props {
  value: string | null | undefined;
  onChange: (typeId: string) => void;
  isMissing: boolean;
}

export function TypeSelect({ value, onChange, isMissing }: Props): ReactElement {
  const types = useOwnTypes().filter(({ id, archived }) => !archived || id === value);

  if (types.length === 0) {
    const action = { label: t('common.add'), onPress: () => router.push('/admin/types/new') };
    return (
      <Banner tone="info" icon={InfoIcon} message={t('imports.source.noTypes')} action={action} />
    );
  }
  return (
    <SelectField
      label={t('imports.source.type')}
      error={isMissing ? t('imports.source.chooseType') : undefined}
      options={types.map(({ id, name, iconKey, category }) => ({
        value: id,
        label: name,
        detail: t(`categories.${category}`),
        icon: glyphFor(iconKey),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
