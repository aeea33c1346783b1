import { feedFormatSchema, isMovingKind } from '@muster/domain/connectors/kinds';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { TypeSelect } from '@/modules/sources/components/TypeSelect';
import { formatOfAddress, type ConnectorDraft } from '../connectorForm';
import { CredentialFields } from './CredentialFields';
import { PeriodSelect } from './PeriodSelect';

const POLL_SECONDS = [15, 30, 60, 300, 900, 3600, 86_400];

export function AddressStep(props: ConnectorDraft & { hasSaved: boolean }): ReactElement {
  const { values, errors, change } = props;
  return (
    <>
      <TextField
        label={t('connectors.name')}
        hint={t('connectors.nameHint')}
        error={errors.name?.message}
        value={values.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label={t('connectors.address')}
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        error={errors.endpoint?.message}
        value={values.endpoint}
        onChangeText={(endpoint) =>
          change({ endpoint, format: formatOfAddress(endpoint) ?? values.format })
        }
      />
      <SelectField
        label={t('connectors.format')}
        options={feedFormatSchema.options.map((value) => ({
          value,
          label: t(`connectors.formats.${value}`),
        }))}
        value={values.format}
        onChange={(format) => change({ format })}
      />
      {!isMovingKind(values.kind) && (
        <TypeSelect
          value={values.typeId}
          onChange={(typeId) => change({ typeId })}
          isMissing={!!errors.typeId}
        />
      )}
      <PeriodSelect
        label={t('connectors.pollEvery')}
        unit="seconds"
        choices={POLL_SECONDS}
        value={values.pollSec}
        onChange={(pollSec) => change({ pollSec })}
      />
      <CredentialFields {...props} />
    </>
  );
}
