import { rolesByKind } from '@muster/domain/connectors/kinds';
import { newImportSchema, type Import, type ImportFile } from '@muster/domain/imports/import';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import type { NextButton } from '@/components/layouts/StepScreen';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { MappingStep } from '@/modules/sources/components/MappingStep';
import { SharingStep } from '@/modules/sources/components/SharingStep';
import { StepPage } from '@/modules/sources/components/StepPage';
import { TypeSelect } from '@/modules/sources/components/TypeSelect';
import { useSourceDraft } from '@/modules/sources/hooks/useSourceDraft';
import { usePreview } from '@/modules/sources/hooks/usePreview';
import { FileField } from '../components/FileField';

const STEPS = ['file', 'columns', 'sharing'] as const;
type Step = (typeof STEPS)[number];

const formSchema = newImportSchema.required();

export function NewImportScreen(): ReactElement {
  const { device } = useServices();
  const [step, setStep] = useState<Step>('file');
  const [file, setFile] = useState<ImportFile>();
  const [hasTriedNext, setTriedNext] = useState(false);
  const { values, errors, change, check, leave } = useSourceDraft(formSchema, {
    id: device.randomId(),
    typeId: '',
    visibility: 'department',
    sharedWith: [],
    mapping: {},
  });
  const { typeId, mapping } = values;
  const type = useRecord(objectTypeRecords, typeId);
  const path = `/import-files/${file?.id}`;
  const asked = { typeId, mapping: { ...mapping, publicFields: undefined } };
  const preview = usePreview(`${path}/preview`, asked, step !== 'file');

  const start = useOnlineAction(async (api) => {
    const { data } = await api.post<Import>(`${path}/imports`, values);
    leave(`/admin/imports/${data.id}`);
  });

  function changeFile(picked: ImportFile): void {
    setFile(picked);
    change({ mapping: {} });
  }

  async function leaveFileStep(): Promise<void> {
    setTriedNext(true);
    if ((await check(['typeId'])) && file) setStep('columns');
  }

  const nextButtons: Record<Step, NextButton> = {
    file: { label: t('common.next'), onPress: leaveFileStep },
    columns: {
      label: t('common.next'),
      disabled: preview.isFetching || !preview.data?.usableCount,
      onPress: () => setStep('sharing'),
    },
    sharing: { label: t('imports.start'), busy: start.isPending, onPress: start.mutate },
  };

  return (
    <StepPage
      title={t('imports.add')}
      labels={STEPS.map((each) => t(`imports.steps.${each}`))}
      step={STEPS.indexOf(step)}
      onReturn={(index) => setStep(STEPS[index] ?? 'file')}
      next={nextButtons[step]}
    >
      {step === 'file' && (
        <>
          <FileField value={file} onChange={changeFile} isMissing={hasTriedNext && !file} />
          <TypeSelect
            value={typeId}
            onChange={(id) => change({ typeId: id })}
            isMissing={!!errors.typeId}
          />
        </>
      )}
      {step === 'columns' && (
        <MappingStep
          query={preview}
          look={type}
          roles={rolesByKind.file}
          value={mapping}
          onChange={(changed) => change({ mapping: changed })}
        />
      )}
      {step === 'sharing' && (
        <SharingStep
          value={values}
          onChange={change}
          preview={preview.data}
          fieldMap={mapping}
          onFieldMapChange={(changed) => change({ mapping: changed })}
        />
      )}
    </StepPage>
  );
}
