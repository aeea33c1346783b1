import type { StaffUser } from '@muster/domain/accounts/user';
import { buildReadership, type Readership } from '@muster/domain/conversations/readership';
import type { Department } from '@muster/domain/organizations/department';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { Chips } from '@/components/ui/Chips';
import { DepartmentChips } from '@/components/ui/DepartmentChips';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import { WhoReads } from './WhoReads';

interface Props<Scope> {
  author: StaffUser;
  scopes: readonly Scope[];
  partners: Department[];
  scope: Scope;
  departmentIds: string[];
  error?: string;
  onScope: (scope: Scope) => void;
  onDepartments: (departmentIds: string[]) => void;
}

export function ReadershipPicker<Scope extends Readership['scope']>(
  props: Props<Scope>,
): ReactElement {
  const { author, scopes, partners, scope, departmentIds, error, onScope, onDepartments } = props;
  const offered = scopes.filter((each) => each !== 'cross_agency' || partners.length > 0);

  return (
    <Group gap="lg">
      <Field label={t('chat.readers.label')}>
        <Chips
          options={offered.map((value) => ({ value, label: scopeName(value) }))}
          chosen={[scope]}
          onPress={onScope}
        />
      </Field>
      {scope === 'cross_agency' && (
        <Field label={t('chat.readers.partners')} error={error}>
          <DepartmentChips
            offeredIds={partners.map(({ id }) => id)}
            chosenIds={departmentIds}
            onChange={onDepartments}
          />
        </Field>
      )}
      <WhoReads readership={{ scope, ...buildReadership({ scope, departmentIds }, author) }} />
    </Group>
  );
}

function scopeName(scope: Readership['scope']): string {
  return t(`chat.scopes.${scope}`);
}
