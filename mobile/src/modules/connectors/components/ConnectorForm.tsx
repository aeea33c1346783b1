import type { Connector } from '@muster/domain/connectors/connector';
import { isMovingKind } from '@muster/domain/connectors/kinds';
import { useRef, useState, type ReactElement } from 'react';
import type { NextButton } from '@/components/layouts/StepScreen';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { SharingStep } from '@/modules/sources/components/SharingStep';
import { StepPage } from '@/modules/sources/components/StepPage';
import { useSourceDraft } from '@/modules/sources/hooks/useSourceDraft';
import { usePreview } from '@/modules/sources/hooks/usePreview';
import {
  connectorFormSchema,
  initialValues,
  PATIENT,
  type ConnectorValues,
} from '../connectorForm';
import { AddressStep } from './AddressStep';
import { FieldsStep } from './FieldsStep';
import { KindStep } from './KindStep';
import { PlaceStep } from './PlaceStep';

const STEPS = ['kind', 'place', 'address', 'fields', 'sharing'] as const;
type Step = (typeof STEPS)[number];

const CHECKED_FIELDS: Partial<Record<Step, (keyof ConnectorValues)[]>> = {
  address: ['name', 'endpoint', 'typeId', 'credentials'],
  fields: ['threshold'],
};

/** Only what changes the records, so that the feed is not fetched again for anything else. */
function testOf(values: ConnectorValues, id?: string): object {
  const { kind, format, endpoint, credentials, typeId, keepHours, fieldMap } = values;
  return {
    id,
    kind,
    format,
    endpoint,
    credentials,
    typeId,
    keepHours,
    fieldMap: { ...fieldMap, publicFields: undefined },
  };
}

export function ConnectorForm({ saved }: { saved?: Connector }): ReactElement {
  const draft = useSourceDraft<ConnectorValues>(connectorFormSchema, initialValues(saved));
  const { values, change } = draft;
  const [newId] = useState(useServices().device.randomId);
  const [index, setIndex] = useState(0);
  const steps = STEPS.filter(
    (each) => !(each === 'kind' && saved) && (each !== 'place' || values.kind === 'social'),
  );
  const step = steps[index] ?? 'address';
  const preview = usePreview(
    '/connectors/test',
    testOf(values, saved?.id),
    index >= steps.indexOf('fields'),
  );

  const tries = useRef(0);
  const save = useOnlineAction(async (api) => {
    tries.current += 1;
    if (!saved) await api.post('/connectors', { ...values, id: newId });
    // An earlier try whose answer was lost may have added it with older settings.
    if (saved || tries.current > 1)
      await api.patch(`/connectors/${saved?.id ?? newId}`, values, PATIENT);
  });

  function leave(): void {
    draft.leave(saved ? undefined : `/admin/connectors/${newId}`);
  }

  async function advance(): Promise<void> {
    const fields = CHECKED_FIELDS[step];
    if (!fields || (await draft.check(fields))) setIndex(index + 1);
  }

  function nextButton(): NextButton {
    if (step === 'sharing') {
      const onPress = (): void => save.mutate(undefined, { onSuccess: leave });
      return { label: t('common.save'), busy: save.isPending, onPress };
    }
    if (step === 'address') return { label: t('connectors.test'), onPress: advance };
    // A feed that is down just now can still be set up.
    const hasFailed = step === 'fields' && preview.data?.fault;
    return {
      label: t(hasFailed ? 'connectors.continueAnyway' : 'common.next'),
      disabled: step === 'fields' && preview.isFetching,
      onPress: advance,
    };
  }

  return (
    <StepPage
      title={t(saved ? 'connectors.edit' : 'connectors.add')}
      labels={steps.map((each) => t(`connectors.steps.${each}`))}
      step={index}
      onReturn={setIndex}
      next={nextButton()}
      body={step === 'place' ? 'fixed' : 'padded'}
    >
      {step === 'kind' && <KindStep {...draft} />}
      {step === 'place' && <PlaceStep {...draft} />}
      {step === 'address' && <AddressStep {...draft} hasSaved={saved?.hasCredentials ?? false} />}
      {step === 'fields' && <FieldsStep {...draft} preview={preview} />}
      {step === 'sharing' && (
        <SharingStep
          value={values}
          onChange={change}
          isForStaffOnly={isMovingKind(values.kind)}
          preview={preview.data}
          fieldMap={values.fieldMap}
          onFieldMapChange={(fieldMap) => change({ fieldMap })}
        />
      )}
    </StepPage>
  );
}
