import { dismissReasonSchema, severitySchema } from '@muster/domain/incidents/incident';
import type { TimelineEntry, TimelineKind } from '@muster/domain/incidents/timeline';
import { MINUTE_MS } from '@muster/domain/time';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PendingPill } from '@/components/ui/PendingPill';
import { PillRow } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import type { Local } from '@/store/records';
import { radius, spacing, themed, useColors, useTextScale, type Tone } from '@/styles/theme';
import { formatClock, formatDay, formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { severityLabel } from '../../labels';

const TONES: Partial<Record<TimelineKind, Tone>> = {
  opened: 'info',
  activated: 'info',
  reopened: 'info',
  task_started: 'info',
  resolved: 'action',
  task_done: 'action',
  hazard_cleared: 'action',
  roll_call_ok: 'action',
  task_unassigned: 'pending',
  roll_call_started: 'pending',
  roll_call_help: 'danger',
  emergency_raised: 'danger',
};

function wordValue({ kind, value }: TimelineEntry): string | null {
  if (kind === 'severity_changed') return severityLabel(severitySchema.parse(Number(value)));
  return kind === 'dismissed' ? t(`incidents.reasons.${dismissReasonSchema.parse(value)}`) : value;
}

function wordEntry(entry: TimelineEntry): string | null {
  const { kind, subject, actorName: actor } = entry;
  if (kind === 'note') return subject;
  return t(`incidents.timeline.kinds.${kind}`, {
    actor,
    subject: subject ?? actor,
    value: wordValue(entry),
  });
}

function wordLateArrival({ doneAt, arrivedAt }: TimelineEntry): string | null {
  if (Date.parse(arrivedAt) - Date.parse(doneAt) < MINUTE_MS) return null;
  const time = isSameDay(doneAt, arrivedAt) ? formatClock(arrivedAt) : formatMoment(arrivedAt);
  return t('incidents.timeline.arrived', { time });
}

export function TimelineRow({ entry }: { entry: Local<TimelineEntry> }): ReactElement {
  const { kind, doneAt, actorName, actorDeptId, pendingLocal } = entry;
  const styles = useStyles();
  const colors = useColors();
  const textScale = useTextScale();
  const nameOf = useDepartmentName();
  const tone = TONES[kind];
  const byline = joinParts(
    !isToday(doneAt) && formatDay(doneAt),
    actorName,
    nameOf(actorDeptId),
    wordLateArrival(entry),
  );

  return (
    <View accessible role="listitem" style={styles.entry}>
      <Text
        variant="detail"
        color="muted"
        style={[styles.time, { minWidth: TIME_WIDTH * textScale }]}
      >
        {formatClock(doneAt)}
      </Text>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors[tone ?? 'inputBorder'] }]} />
      </View>
      <View style={styles.text}>
        <Text
          variant="label"
          color={tone === 'danger' ? 'danger' : 'text'}
          style={kind === 'note' && styles.note}
        >
          {wordEntry(entry)}
        </Text>
        {byline !== '' && (
          <Text variant="detail" color="muted">
            {byline}
          </Text>
        )}
        {pendingLocal && (
          <PillRow>
            <PendingPill />
          </PillRow>
        )}
      </View>
    </View>
  );
}

const DOT_SIZE = 10;
const TIME_WIDTH = 38;

const useStyles = themed((colors) => ({
  entry: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  time: { paddingTop: spacing.md },
  rail: { width: 2, alignItems: 'center', backgroundColor: colors.divider },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: 17, borderRadius: radius.round },
  text: { flex: 1, gap: 2, paddingTop: spacing.md, paddingBottom: spacing.xs },
  note: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
}));
