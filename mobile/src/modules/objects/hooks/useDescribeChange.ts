import type { FieldChange, FieldValue } from '@muster/domain/objects/history';
import { visibilitySchema, type MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useRecords } from '@/hooks/useRecords';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';
import { formatMoment } from '@/utils/formatTime';
import { formatProp } from '../formatProp';
import { useFields } from './useFields';

type ChangeInWords = Record<'label' | 'from' | 'to', string>;

export function useDescribeChange(object: MapObject): (change: FieldChange) => ChangeInWords {
  const types = useRecords(objectTypeRecords);
  const nameOf = useDepartmentName();
  const units = useUnits();
  const fields = useFields(object);

  function inWords({ field, key = '' }: FieldChange, value: FieldValue): string {
    if (value === null) return '';
    if (Array.isArray(value)) return value.map(nameOf).sort().join(', ');
    switch (field) {
      case 'typeId':
        return types.find(({ id }) => id === value)?.name ?? t('objects.history.anotherType');
      case 'visibility':
        return t(`objects.history.visibility.${visibilitySchema.parse(value)}`);
      case 'hazardRadiusM':
        return formatDistance(Number(value), units);
      case 'hazardExpiresAt':
        return formatMoment(String(value));
      default:
        return formatProp(value, fields[key]);
    }
  }

  return (change) => {
    const { field, key = '', from, to } = change;
    return {
      label: field === 'props' ? (fields[key]?.title ?? key) : t(`objects.field.${field}`),
      from: inWords(change, from) || t('objects.history.empty'),
      to: inWords(change, to) || t('objects.history.empty'),
    };
  };
}
