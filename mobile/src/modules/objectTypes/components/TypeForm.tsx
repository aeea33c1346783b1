import { typeFieldsSchema } from '@muster/domain/objectTypes/fields';
import { categorySchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { ArchiveIcon, HouseIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import { useIconUpload } from '../hooks/useIconUpload';
import { useTypeForm } from '../hooks/useTypeForm';
import { ColorPicker } from './ColorPicker';
import { FieldBuilder } from './FieldBuilder';
import { HazardDefaults } from './HazardDefaults';
import { IconPicker } from './IconPicker';
import { MarkerPreview } from './MarkerPreview';
import { TypeMenu } from './TypeMenu';

export function TypeForm({ saved }: { saved?: ObjectType }): ReactElement {
  const { control, isSaving, save, leave } = useTypeForm(saved);
  const iconUpload = useIconUpload();
  const categories = categorySchema.options.map((value) => ({
    value,
    label: t(`objectTypes.categories.${value}`),
  }));

  return (
    <AdminPage
      title={saved ? t('objectTypes.edit') : t('objectTypes.new')}
      kind="form"
      actions={saved && <TypeMenu type={saved} onDeleted={leave} />}
      top={<MarkerPreview control={control} />}
      footer={
        <Button
          grow
          label={t('common.save')}
          busy={isSaving}
          disabled={iconUpload.isBusy}
          onPress={save}
        />
      }
    >
      {saved?.archived && (
        <Banner tone="pending" icon={ArchiveIcon} message={t('objectTypes.isArchived')} />
      )}
      <BoundTextField
        control={control}
        name="name"
        label={t('objectTypes.name')}
        placeholder={t('objectTypes.nameExample')}
      />
      <Controller
        control={control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <Field label={t('objectTypes.category')}>
            <Chips options={categories} chosen={[value]} onPress={onChange} />
          </Field>
        )}
      />
      <HazardDefaults control={control} />
      <ColorPicker control={control} />
      <IconPicker control={control} upload={iconUpload} />
      <Controller
        control={control}
        name="fields"
        render={({ field: { value, onChange } }) => (
          <FieldBuilder
            fields={typeFieldsSchema.parse(value)}
            saved={saved?.fields}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="residentsMayReport"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon={HouseIcon}
            title={t('objectTypes.residentsMayReport')}
            detail={t('objectTypes.residentsDetail')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </AdminPage>
  );
}
