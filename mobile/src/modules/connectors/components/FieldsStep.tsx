import { isEventKind, makesHazards, rolesByKind } from '@muster/domain/connectors/kinds';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { useRecord } from '@/hooks/useRecords';
import { ThresholdFields } from '@/modules/sensors/components/ThresholdFields';
import { MappingStep } from '@/modules/sources/components/MappingStep';
import type { PreviewQuery } from '@/modules/sources/hooks/usePreview';
import type { ConnectorDraft } from '../connectorForm';
import { PeriodSelect } from './PeriodSelect';

const HAZARD_MINUTES = [15, 30, 60, 240, 720, 1440];
const KEEP_HOURS = [1, 6, 24, 72, 168];

export function FieldsStep(props: ConnectorDraft & { preview: PreviewQuery }): ReactElement {
  const { values, errors, change, preview } = props;
  const { kind } = values;
  const type = useRecord(objectTypeRecords, values.typeId);
  const isHazard = makesHazards(kind, type);

  return (
    <>
      <MappingStep
        query={preview}
        look={type}
        roles={rolesByKind[kind].filter((role) => role !== 'expires' || isHazard)}
        value={values.fieldMap}
        onChange={(fieldMap) => change({ fieldMap })}
      />
      {isHazard && (
        <PeriodSelect
          label={t('connectors.hazardLasts')}
          placeholder={t('connectors.whileListed')}
          unit="minutes"
          choices={HAZARD_MINUTES}
          value={values.hazardMinutes}
          onChange={(hazardMinutes) => change({ hazardMinutes })}
          onClear={isEventKind(kind) ? undefined : () => change({ hazardMinutes: null })}
        />
      )}
      {isEventKind(kind) && (
        <PeriodSelect
          label={t('connectors.keepFor')}
          unit="hours"
          choices={KEEP_HOURS}
          value={values.keepHours}
          onChange={(keepHours) => change({ keepHours })}
        />
      )}
      {kind === 'iot' && (
        <ThresholdFields
          metrics={preview.data?.metrics ?? []}
          error={errors.threshold?.value?.message}
          value={values.threshold}
          onChange={(threshold) => change({ threshold })}
        />
      )}
    </>
  );
}
