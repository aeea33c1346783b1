import {
  connectorKindSchema,
  defaultsByKind,
  type ConnectorKind,
} from '@muster/domain/connectors/kinds';
import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { t } from '@/configs/translations';
import type { ConnectorDraft } from '../connectorForm';
import { KIND_ICONS } from '../kindIcons';

export function KindStep({ values, change }: ConnectorDraft): ReactElement {
  function choose(kind: ConnectorKind): void {
    if (kind !== values.kind)
      change({ kind, ...defaultsByKind(kind), fieldMap: {}, threshold: null });
  }

  return (
    <Field label={t('connectors.kindQuestion')}>
      <Group>
        {connectorKindSchema.options.map((kind) => (
          <ChoiceCard
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`connectors.kinds.${kind}.label`)}
            detail={t(`connectors.kinds.${kind}.detail`)}
            checked={kind === values.kind}
            onPress={() => choose(kind)}
          />
        ))}
      </Group>
    </Field>
  );
}
