import { zodResolver } from '@hookform/resolvers/zod';
import {
  baseMapSchema,
  newBaseMapSchema,
  type BaseMap,
  type Organization,
} from '@muster/domain/organizations/organization';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useChangeOrganization } from '../hooks/useChangeOrganization';
import { AdminPage } from './AdminPage';

const BLANK: BaseMap = { kind: 'arcgis', url: '', tileSize: 256, attribution: '' };
const KINDS = baseMapSchema.shape.kind.options;
const TILE_SIZES = [...baseMapSchema.shape.tileSize.values];

export function BaseMapForm({ organization }: { organization: Organization }): ReactElement {
  const { control, handleSubmit, formState } = useForm<BaseMap>({
    resolver: zodResolver(newBaseMapSchema),
    defaultValues: organization.baseMap ?? BLANK,
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: tileSize, onChange: setTileSize } = useController({
    control,
    name: 'tileSize',
  }).field;
  const { leave } = useLeaveGuard(formState.isDirty);
  const change = useChangeOrganization();
  const confirm = useConfirm();

  const save = handleSubmit((baseMap) => change.mutate({ baseMap }, { onSuccess: () => leave() }));

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.baseMap.removeTitle', { name: organization.name }),
      message: t('admin.baseMap.removeMessage'),
      action: t('common.remove'),
    });
    if (isConfirmed) change.mutate({ baseMap: null }, { onSuccess: () => leave() });
  }

  return (
    <AdminPage
      title={t('admin.baseMap.title')}
      kind="form"
      footer={
        <>
          {organization.baseMap && (
            <Button grow variant="outline" label={t('common.remove')} onPress={remove} />
          )}
          <Button grow label={t('common.save')} busy={change.isPending} onPress={save} />
        </>
      }
    >
      <Text color="muted">{t('admin.baseMap.about')}</Text>
      <Field label={t('admin.baseMap.kind')}>
        <Chips
          options={KINDS.map((value) => ({ value, label: t(`admin.baseMap.kinds.${value}`) }))}
          chosen={[kind]}
          onPress={setKind}
        />
      </Field>
      <BoundTextField
        control={control}
        name="url"
        label={t('admin.baseMap.address')}
        hint={t(`admin.baseMap.addressHints.${kind}`)}
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label={t('admin.baseMap.tileSize')}>
        <Chips
          options={TILE_SIZES.map((size) => ({
            value: size,
            label: t('admin.baseMap.pixels', { size }),
          }))}
          chosen={[tileSize]}
          onPress={setTileSize}
        />
      </Field>
      <BoundTextField
        control={control}
        name="attribution"
        label={t('admin.baseMap.attribution')}
        hint={t('admin.baseMap.attributionHint')}
      />
    </AdminPage>
  );
}
