import type { FieldMap, FieldRole } from '@muster/domain/sources/fieldMap';
import type { Preview } from '@muster/domain/sources/preview';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/configs/translations';

export interface MappingProps {
  preview: Preview;
  /** Only what the admin chose. The preview holds the guesses. */
  chosen: FieldMap;
  onChoose: (change: FieldMap) => void;
}

function hintFor(role: FieldRole, isFilled: boolean): string | undefined {
  if (role === 'id') return t('imports.source.idHint');
  return role === 'title' && !isFilled ? t('imports.source.titleHint') : undefined;
}

export function RoleSelect({
  name,
  preview,
  chosen,
  onChoose,
}: MappingProps & { name: FieldRole }): ReactElement {
  const value = chosen[name] === undefined ? preview.fieldMap[name] : chosen[name];
  return (
    <SelectField
      label={t(`imports.source.roles.${name}`)}
      hint={hintFor(name, Boolean(value))}
      placeholder={t('imports.source.unused')}
      options={preview.fields.map((field) => ({
        value: field.name,
        label: field.name,
        detail: field.example,
      }))}
      value={value}
      onChange={(field) => onChoose({ [name]: field })}
      onClear={() => onChoose({ [name]: null })}
    />
  );
}
