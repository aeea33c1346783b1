import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/configs/translations';
import { radius, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { CheckIcon } from '../ui/icons';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  labels: string[];
  current: number;
  /** Called for a finished step. */
  onReturn?: (step: number) => void;
}

const DISC_SIZE = 28;

export function Steps({ labels, current, onReturn }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.steps}>
      {labels.map((label, step) => {
        const isDone = step < current;
        const color = step <= current ? 'action' : 'muted';
        const Step = isDone && onReturn ? Tappable : View;
        return (
          <Fragment key={label}>
            {step > 0 && <View style={[styles.line, step <= current && styles.lineDone]} />}
            <Step
              accessible
              aria-label={t('common.step', { number: step + 1, total: labels.length, label })}
              aria-selected={step === current}
              onPress={() => onReturn?.(step)}
              style={styles.step}
            >
              <View
                style={[styles.disc, step === current && styles.current, isDone && styles.done]}
              >
                {isDone ? (
                  <CheckIcon size={16} color={colors.onAction} />
                ) : (
                  <Text variant="pill" color={color} maxFontSizeMultiplier={1.2}>
                    {step + 1}
                  </Text>
                )}
              </View>
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Step>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  steps: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  step: { minWidth: TOUCH_SIZE, alignItems: 'center', gap: 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
  },
  current: { borderWidth: 3, borderColor: colors.accent },
  done: { borderWidth: 0, backgroundColor: colors.action },
  line: { flex: 1, height: 2, marginTop: DISC_SIZE / 2 - 1, backgroundColor: colors.divider },
  lineDone: { backgroundColor: colors.accent },
}));
