import type { ImportSummary } from '@muster/domain/imports/import';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { WarningCircleIcon } from '@/components/ui/icons';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { describeFault } from '@/modules/sources/describeFault';
import { formatNumber } from '@/utils/formatNumber';
import { ImportRow } from './ImportRow';
import { ProgressBar } from './ProgressBar';

function Progress({ summary }: { summary: ImportSummary }): ReactElement {
  const { total, created, updated, unchanged, refusedCount } = summary;
  const done = created + updated + unchanged + refusedCount;
  return (
    <>
      <ProgressBar
        label={total ? t('imports.progress', { done, total }) : t('imports.reading')}
        share={total ? done / total : 0}
      />
      <Text variant="detail" color="muted">
        {t('imports.goesOn')}
      </Text>
    </>
  );
}

function Counts({ summary }: { summary: ImportSummary }): ReactElement {
  const { created, updated, unchanged, refusedCount, undo, undone, spared } = summary;
  return (
    <View>
      <FactRow label={t('imports.created')} value={formatNumber(created)} />
      <FactRow label={t('imports.updated')} value={formatNumber(updated)} />
      <FactRow label={t('imports.unchanged')} value={formatNumber(unchanged)} />
      <FactRow label={t('imports.refused')} value={formatNumber(refusedCount)} />
      {!!undo && <FactRow label={t('imports.undone')} value={formatNumber(undone)} />}
      {!!undo && <FactRow label={t('imports.spared')} value={formatNumber(spared)} />}
    </View>
  );
}

export function ImportOutcome({ summary }: { summary: ImportSummary }): ReactElement {
  const { state, fault, refusedCount } = summary;
  return (
    <>
      <ImportRow summary={summary} />
      <Group inset gap="md">
        {fault && <Banner tone="danger" icon={WarningCircleIcon} message={describeFault(fault)} />}
        {state === 'running' ? <Progress summary={summary} /> : <Counts summary={summary} />}
      </Group>
      {state !== 'running' && refusedCount > 0 && (
        <SectionTitle inset title={t('imports.refusedRows')} />
      )}
    </>
  );
}
