import type { Preview } from '@muster/domain/sources/preview';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { CheckCircleIcon, ClockIcon, InfoIcon, WarningCircleIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Failed, Loading } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { formatProp } from '@/modules/objects/formatProp';
import { describeFailure, isRefusal } from '@/services/failure';
import { radius, spacing, themed } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import { describeFault, describeRowFault } from '../describeFault';
import type { PreviewQuery } from '../hooks/usePreview';
import { LeftOutNotes } from './LeftOutNotes';
import { PreviewMap, type MarkerLook } from './PreviewMap';

const LISTED_SAMPLES = 3;

function SampleRows({ samples }: Pick<Preview, 'samples'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.samples}>
      {samples.slice(0, LISTED_SAMPLES).map(({ row, title, props }) => (
        <View key={row} style={styles.sample}>
          <TitleAndDetail
            title={title}
            detail={joinParts(...Object.values(props).map((value) => formatProp(value, undefined)))}
            detailLines={1}
          />
        </View>
      ))}
    </View>
  );
}

/** What a file or feed would put on the map, or why it cannot. */
export function SourcePreview({
  query,
  look,
}: {
  query: PreviewQuery;
  look?: MarkerLook;
}): ReactElement {
  const { data, error, isFetching, refetch } = query;
  if (isRefusal(error) && !isFetching)
    return <Banner tone="danger" icon={WarningCircleIcon} message={describeFailure(error)} />;
  if (error && !isFetching) return <Failed error={error} onRetry={refetch} />;
  if (!data || (data.fault && isFetching)) return <Loading />;

  const { fault, samples, usableCount, refusedCount, refused, tooOldCount, endedCount } = data;
  if (fault)
    return <Banner tone="danger" icon={WarningCircleIcon} message={describeFault(fault)} />;
  if (usableCount + refusedCount + tooOldCount + endedCount === 0) {
    return <Banner tone="info" icon={InfoIcon} message={t('imports.source.none')} />;
  }
  return (
    <Group gap="md">
      <PillRow>
        <Pill
          tone={usableCount > 0 ? 'action' : 'muted'}
          icon={usableCount > 0 ? CheckCircleIcon : InfoIcon}
          label={t('imports.source.usable', { count: usableCount })}
        />
        {refusedCount > 0 && (
          <Pill
            tone="pending"
            icon={WarningCircleIcon}
            label={t('imports.source.refused', { count: refusedCount })}
          />
        )}
        {isFetching && <Pill tone="muted" icon={ClockIcon} label={t('imports.source.checking')} />}
      </PillRow>
      <LeftOutNotes preview={data} />
      {samples.length > 0 && <PreviewMap samples={samples} look={look} />}
      {samples.length > 0 && <SampleRows samples={samples} />}
      {refused.length > 0 && (
        <Group gap="xs">
          {refused.map((each) => (
            <Text key={each.row} variant="detail" color="pending">
              {t('imports.source.refusedRow', { row: each.row, reason: describeRowFault(each) })}
            </Text>
          ))}
        </Group>
      )}
    </Group>
  );
}

const useStyles = themed((colors) => ({
  samples: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  sample: { flexDirection: 'row' },
}));
