import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BoundTextField, TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { fieldDraftSchema, fieldKindSchema, isNumeric, type FieldDraft } from '../fieldDraft';
import { NumberRules } from './NumberRules';

interface Props {
  title: string;
  draft: FieldDraft;
  /** Objects may already hold values for it. */
  isSaved: boolean;
  onDone: (draft: FieldDraft) => void;
  onClose: () => void;
}

export function FieldDrawer({ title, draft, isSaved, onDone, onClose }: Props): ReactElement {
  const { control, handleSubmit } = useForm<FieldDraft>({
    resolver: zodResolver(fieldDraftSchema),
    defaultValues: draft,
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const kinds = fieldKindSchema.options.map((value) => ({
    value,
    label: t(`objectTypes.fields.kinds.${value}`),
  }));

  return (
    <Drawer
      title={title}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={handleSubmit(onDone)} />}
    >
      <Group gap="lg">
        <BoundTextField control={control} name="title" label={t('objectTypes.fields.label')} />
        {isSaved ? (
          <TextField
            readOnly
            label={t('objectTypes.fields.kind')}
            hint={t('objectTypes.fields.kindIsFixed')}
            value={t(`objectTypes.fields.kinds.${kind}`)}
          />
        ) : (
          <Field label={t('objectTypes.fields.kind')}>
            <Chips options={kinds} chosen={[kind]} onPress={setKind} />
          </Field>
        )}
        {isNumeric(kind) && (
          <NumberRules control={control} isUnitFixed={isSaved && draft.unit !== ''} />
        )}
        {kind === 'choice' && (
          <BoundTextField
            multiline
            control={control}
            name="choices"
            label={t('objectTypes.fields.choices')}
            hint={t('objectTypes.fields.choicesHint')}
          />
        )}
        <Controller
          control={control}
          name="isRequired"
          render={({ field: { value, onChange } }) => (
            <SwitchRow title={t('objectTypes.fields.required')} value={value} onChange={onChange} />
          )}
        />
      </Group>
    </Drawer>
  );
}
