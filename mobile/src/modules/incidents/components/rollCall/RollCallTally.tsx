import { peopleWhoAre, standingOf, type RollCall } from '@muster/domain/incidents/rollCall';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { radius, spacing, themed } from '@/styles/theme';
import { formatClock } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useAnswerRollCall } from '../../hooks/useAnswerRollCall';
import { STANDING_LOOKS } from './StandingPill';

const STANDINGS = ['ok', 'waiting', 'help'] as const;

interface Props {
  rollCall: RollCall;
  isReadOnly: boolean;
}

export function RollCallTally({ rollCall, isReadOnly }: Props): ReactElement {
  const styles = useStyles();
  const me = useMe();
  const answer = useAnswerRollCall(rollCall);
  const mine = isReadOnly ? null : standingOf(rollCall, me.id);
  const heading = t('incidents.rollCall.summary', { time: formatClock(rollCall.startedAt) });

  return (
    <View style={styles.card}>
      <Text variant="rowTitle" role="heading">
        {joinParts(heading, rollCall.startedByName)}
      </Text>
      <View style={styles.counts} aria-live="polite">
        {STANDINGS.map((standing) => (
          <View key={standing} accessible style={styles.count}>
            <Text variant="title" color={STANDING_LOOKS[standing].tone}>
              {peopleWhoAre(standing, rollCall).length}
            </Text>
            <Text variant="detail" color="muted">
              {t(`incidents.rollCall.${standing}`)}
            </Text>
          </View>
        ))}
      </View>
      {mine === 'help' && (
        <Button
          variant="outline"
          label={t('incidents.rollCall.okNow')}
          onPress={() => answer('ok')}
        />
      )}
      {mine === 'ok' && (
        <Button
          variant="outline"
          label={t('incidents.rollCall.helpNow')}
          onPress={() => answer('help')}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  counts: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1 },
}));
