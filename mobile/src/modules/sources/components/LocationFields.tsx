import type { CoordinateSystem } from '@muster/domain/sources/preview';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/ui/Chips';
import { FactRow } from '@/components/ui/FactRow';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { LookupField } from './LookupField';
import { RoleSelect, type MappingProps } from './RoleSelect';

type Way = 'ownShapes' | 'twoFields' | 'oneField';

function wayOf({ location, lat, lng }: FieldMap, hasShapes: boolean): Way {
  if (location) return 'oneField';
  return hasShapes && !lat && !lng ? 'ownShapes' : 'twoFields';
}

function SystemField({ preview, chosen, onChoose }: MappingProps): ReactElement | null {
  const { coordinateSystem, fault } = preview;
  const label = t('imports.source.system');
  if (!chosen.epsg && fault?.code !== 'needs_projection') {
    return coordinateSystem ? <FactRow label={label} value={coordinateSystem} /> : null;
  }
  return (
    <LookupField
      label={label}
      hint={t('imports.source.systemHint')}
      searchLabel={t('imports.source.searchSystems')}
      path="/coordinate-systems"
      toOption={({ epsg, name }: CoordinateSystem) => ({
        value: epsg,
        label: name,
        detail: `EPSG ${epsg}`,
      })}
      text={chosen.epsg ? (coordinateSystem ?? `EPSG ${chosen.epsg}`) : undefined}
      value={chosen.epsg}
      onChange={(epsg) => onChoose({ epsg })}
      onClear={() => onChoose({ epsg: null })}
    />
  );
}

export function LocationFields(props: MappingProps): ReactElement {
  const { preview, chosen, onChoose } = props;
  const [pickedWay, setWay] = useState<Way>();
  const current = { ...preview.fieldMap, ...chosen };
  const way = pickedWay ?? wayOf(current, preview.hasShapes);
  const ways: Way[] = preview.hasShapes
    ? ['ownShapes', 'twoFields', 'oneField']
    : ['twoFields', 'oneField'];

  // Once one axis is chosen, the server no longer guesses the other.
  const chooseAxis = (change: FieldMap): void =>
    onChoose({ lat: current.lat, lng: current.lng, ...change });

  function pickWay(picked: Way): void {
    if (picked === way) return;
    setWay(picked);
    onChoose({ lat: null, lng: null, location: null });
  }

  return (
    <>
      <SystemField {...props} />
      <Field label={t('imports.source.locationIn')}>
        <Chips
          options={ways.map((value) => ({ value, label: t(`imports.source.${value}`) }))}
          chosen={[way]}
          onPress={pickWay}
        />
      </Field>
      {way === 'twoFields' && <RoleSelect {...props} name="lat" onChoose={chooseAxis} />}
      {way === 'twoFields' && <RoleSelect {...props} name="lng" onChoose={chooseAxis} />}
      {way === 'oneField' && <RoleSelect {...props} name="location" />}
    </>
  );
}
