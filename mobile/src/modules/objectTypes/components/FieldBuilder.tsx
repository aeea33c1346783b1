import { limits } from '@muster/domain/limits';
import {
  freeKeyFor,
  withField,
  withFieldMovedUp,
  withoutField,
} from '@muster/domain/objectTypes/fieldEditing';
import { noFields, type TypeFields } from '@muster/domain/objectTypes/fields';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { toDraft, toField, type FieldDraft } from '../fieldDraft';
import { FieldCard } from './FieldCard';
import { FieldDrawer } from './FieldDrawer';

/** A new field has no key until it is named. */
interface Editing {
  key?: string;
  draft: FieldDraft;
}

const NEW_FIELD: Editing = { draft: toDraft({ type: 'string' }, false) };

interface Props {
  fields: TypeFields;
  /** As they are on the server, where objects may hold values for them. */
  saved?: TypeFields;
  onChange: (fields: TypeFields) => void;
}

export function FieldBuilder({ fields, saved = noFields, onChange }: Props): ReactElement {
  const [editing, setEditing] = useState<Editing | null>(null);
  const rows = Object.entries(fields.properties).map(([key, field]) => ({
    key,
    draft: toDraft({ title: key, ...field }, fields.required.includes(key)),
  }));
  const isFull = rows.length >= limits.typeFieldCount;
  const add = { label: t('objectTypes.fields.add'), onPress: () => setEditing(NEW_FIELD) };

  function keep(draft: FieldDraft): void {
    const key = editing?.key ?? freeKeyFor(draft.title, [fields, saved]);
    onChange(withField(fields, key, toField(draft), draft.isRequired));
    setEditing(null);
  }

  return (
    <Group>
      <SectionTitle title={t('objectTypes.fields.title')} action={isFull ? undefined : add} />
      {rows.map(({ key, draft }, index) => (
        <FieldCard
          key={key}
          draft={draft}
          onEdit={() => setEditing({ key, draft })}
          onMoveUp={index > 0 ? () => onChange(withFieldMovedUp(fields, key)) : undefined}
          onRemove={() => onChange(withoutField(fields, key))}
        />
      ))}
      <Text variant="detail" color="muted">
        {isFull ? t('objectTypes.fields.full') : t('objectTypes.fields.about')}
      </Text>
      {editing && (
        <FieldDrawer
          title={editing.key ? t('objectTypes.fields.edit') : t('objectTypes.fields.add')}
          draft={editing.draft}
          isSaved={!!editing.key && editing.key in saved.properties}
          onDone={keep}
          onClose={() => setEditing(null)}
        />
      )}
    </Group>
  );
}
