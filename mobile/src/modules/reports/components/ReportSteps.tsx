import type { ReportStep } from '@muster/domain/reports/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { radius, spacing, themed, tint, useColors } from '@/styles/theme';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { STEP_LOOKS } from '../stepLooks';

function Step({ step, isLast }: { step: ReportStep; isLast: boolean }): ReactElement {
  const { kind, departmentId, at } = step;
  const { icon: Glyph, tone } = STEP_LOOKS[kind];
  const styles = useStyles();
  const color = useColors()[tone];
  const department = useDepartmentName()(departmentId);
  const who = kind === 'handed_over' ? t('reports.toDepartment', { department }) : department;

  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: tint(color) }]}>
          <Glyph size={20} weight="fill" color={color} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <TitleAndDetail
          title={t(`reports.steps.${kind}`)}
          detail={joinParts(who, formatMoment(at))}
        />
      </View>
    </View>
  );
}

export function ReportSteps({ steps }: { steps: ReportStep[] }): ReactElement {
  return (
    <View>
      {steps.map((step, index) => (
        <Step key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  disc: { padding: 10, borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { flex: 1, flexDirection: 'row' },
  spaced: { paddingBottom: spacing.lg },
}));
