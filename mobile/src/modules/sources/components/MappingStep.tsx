import type { FieldMap, FieldRole } from '@muster/domain/sources/fieldMap';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { t } from '@/configs/translations';
import type { PreviewQuery } from '../hooks/usePreview';
import { LocationFields } from './LocationFields';
import type { MarkerLook } from './PreviewMap';
import { RoleSelect, type MappingProps } from './RoleSelect';
import { SourcePreview } from './SourcePreview';
import { TimeFields } from './TimeFields';

function RecordsPathSelect({ preview, chosen, onChoose }: MappingProps): ReactElement | null {
  const { recordPaths, fault } = preview;
  const fewestToAsk = fault?.code === 'no_records_path' ? 1 : 2;
  if (recordPaths.length < fewestToAsk) return null;
  return (
    <SelectField
      label={t('imports.source.recordsPath')}
      options={recordPaths.map((path) => ({
        value: path,
        label: path || t('imports.source.wholeDocument'),
      }))}
      value={chosen.recordsPath}
      onChange={(recordsPath) => onChoose({ recordsPath })}
    />
  );
}

interface Props {
  query: PreviewQuery;
  look?: MarkerLook;
  roles: FieldRole[];
  value: FieldMap;
  onChange: (value: FieldMap) => void;
}

/** Real records from a file or feed, and the lists from which each role's field is picked. */
export function MappingStep({ query, look, roles, value, onChange }: Props): ReactElement {
  const mapping: MappingProps | undefined = query.data && {
    preview: query.data,
    chosen: value,
    onChoose: (change) => onChange({ ...value, ...change }),
  };
  return (
    <>
      <SourcePreview query={query} look={look} />
      {mapping && <RecordsPathSelect {...mapping} />}
      {mapping && mapping.preview.fields.length > 0 && (
        <>
          <TimeFields {...mapping} />
          {!value.place && <LocationFields {...mapping} />}
          {roles.map((role) => (
            <RoleSelect key={role} name={role} {...mapping} />
          ))}
        </>
      )}
    </>
  );
}
