import type { PastCall } from '@muster/domain/calls/call';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhoneXIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { spacing, themed, useColors } from '@/styles/theme';
import { formatClock } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { CALL_ICONS, describePastCall, formatElapsed } from '../wording';

export function PastCallCard({ call, endedAt }: { call: PastCall; endedAt: string }): ReactElement {
  const { kind, durationMs } = call;
  const styles = useStyles();
  const colors = useColors();
  const isMissed = durationMs === null;
  const Glyph = isMissed ? PhoneXIcon : CALL_ICONS[kind];
  return (
    <View style={styles.card}>
      <Glyph size={24} weight="fill" color={isMissed ? colors.danger : colors.muted} />
      <View style={styles.words}>
        <Text variant="label">{describePastCall(call)}</Text>
        <Text variant="detail" color="muted">
          {joinParts(
            formatClock(endedAt),
            !isMissed && t('calls.lasted', { time: formatElapsed(durationMs) }),
          )}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    maxWidth: '84%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 16,
  },
  words: { flexShrink: 1 },
}));
