import { COMPASS_POINTS } from '@muster/domain/geometry/distance';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import type { Problems } from '@/modules/objectForm/problems';
import { useOwnTypes } from '@/modules/objectTypes/hooks/useOwnTypes';
import type { Entries } from './entries';

interface Props {
  entries: Entries;
  onChange: (change: Partial<Entries>) => void;
  problems: Problems;
}

export function ZoneFields({ entries, onChange, problems }: Props): ReactElement {
  const units = useUnits();
  const types = useOwnTypes().filter(
    ({ category, archived }) => category === 'hazard' && !archived,
  );
  const winds = COMPASS_POINTS.map((value) => ({
    value,
    label: t('applets.cordon.from', { direction: t(`compass.${value}`) }),
  }));

  return (
    <>
      <NumberField
        whole
        label={t(`applets.cordon.isolation.${units}`)}
        value={entries.isolation}
        onChange={(isolation) => onChange({ isolation })}
        error={problems.isolation}
      />
      <SelectField
        label={t('applets.cordon.wind')}
        placeholder={t('applets.cordon.calm')}
        options={winds}
        value={entries.windFrom}
        onChange={(windFrom) => onChange({ windFrom })}
        onClear={() => onChange({ windFrom: null, downwind: null })}
        error={problems.windFrom}
      />
      <NumberField
        whole
        label={t(`applets.cordon.downwind.${units}`)}
        value={entries.downwind}
        onChange={(downwind) => onChange({ downwind })}
        error={problems.downwind}
      />
      <SelectField
        label={t('applets.cordon.type')}
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
        value={entries.typeId}
        onChange={(typeId) => onChange({ typeId })}
        error={types.length === 0 ? t('applets.cordon.noTypes') : problems.typeId}
      />
    </>
  );
}
