import type { SharingChoice } from '@muster/domain/objects/visibility';
import type { FieldMap } from '@muster/domain/sources/fieldMap';
import type { Preview } from '@muster/domain/sources/preview';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { VisibilityPicker } from '@/modules/sharing/components/VisibilityPicker';
import { joinParts } from '@/utils/joinParts';
import { toggled } from '@/utils/toggled';

interface FieldsProps {
  preview?: Preview;
  fieldMap: FieldMap;
  onFieldMapChange: (fieldMap: FieldMap) => void;
}

function PublicFields({ preview, fieldMap, onFieldMapChange }: FieldsProps): ReactElement {
  const ticked = fieldMap.publicFields ?? [];
  const roles = { ...preview?.fieldMap, ...fieldMap };
  const examples = new Map(preview?.fields.map(({ name, example }) => [name, example]));
  // A location is always shown and a stream never, so ticking them would mean nothing.
  const fixed = [roles.lat, roles.lng, roles.location, roles.streamUrl, roles.imageUrl];
  const names = [...new Set([...examples.keys(), ...ticked])].filter(
    (name) => !fixed.includes(name),
  );

  function detailOf(name: string): string {
    const role = (['title', 'notes', 'value'] as const).find((each) => roles[each] === name);
    const use = role && t('imports.source.usedAs', { role: t(`imports.source.roles.${role}`) });
    return joinParts(use, examples.get(name));
  }

  return (
    <Group>
      <SectionTitle title={t('imports.source.publicFields')} />
      <Text variant="detail" color="muted">
        {t('imports.source.publicHint')}
      </Text>
      {names.map((name) => (
        <ChoiceCard
          key={name}
          role="checkbox"
          title={name}
          detail={detailOf(name)}
          checked={ticked.includes(name)}
          onPress={() => onFieldMapChange({ ...fieldMap, publicFields: toggled(ticked, name) })}
        />
      ))}
    </Group>
  );
}

interface Props extends FieldsProps {
  value: SharingChoice;
  onChange: (value: SharingChoice) => void;
  /** The source makes no objects, so residents see none of its fields. */
  isForStaffOnly?: boolean;
}

export function SharingStep({ value, onChange, isForStaffOnly, ...fields }: Props): ReactElement {
  const isPublic = value.visibility === 'public';
  return (
    <>
      <VisibilityPicker
        unfolded
        isForStaffOnly={isForStaffOnly}
        value={value}
        onChange={onChange}
      />
      {isPublic && !isForStaffOnly && <PublicFields {...fields} />}
    </>
  );
}
