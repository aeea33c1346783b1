import { incidentRecords, type Incident } from '@muster/domain/incidents/incident';
import { rollCallRecords, standingOf, type RollCall } from '@muster/domain/incidents/rollCall';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckIcon, HandWavingIcon, LifebuoyIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useUnseenEmergency } from '@/modules/emergency/hooks/useEmergencies';
import { FLOATING_SHADOW, radius, spacing, themed, useIsCramped } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import { useAnswerRollCall } from '../../hooks/useAnswerRollCall';

function Question({
  rollCall,
  incident,
}: {
  rollCall: RollCall;
  incident: Incident;
}): ReactElement {
  const styles = useStyles();
  const answer = useAnswerRollCall(rollCall);
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility(t('incidents.rollCall.question'));
  }, []);

  return (
    <View role="alertdialog" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={HandWavingIcon} color="action" />
        <TitleAndDetail
          title={t('incidents.rollCall.question')}
          detail={joinParts(rollCall.startedByName, incident.title)}
          detailLines={2}
        />
      </View>
      <View style={styles.row}>
        <Button
          grow
          variant="danger"
          icon={LifebuoyIcon}
          label={t('incidents.rollCall.help')}
          onPress={() => answer('help')}
        />
        <Button
          grow
          icon={CheckIcon}
          label={t('incidents.rollCall.imOk')}
          onPress={() => answer('ok')}
        />
      </View>
    </View>
  );
}

/** Lies over every screen until it is answered. */
export function RollCallPrompt(): ReactElement | null {
  const me = useMe();
  const incidents = useRecords(incidentRecords);
  const rollCalls = useRecords(rollCallRecords);
  const isCramped = useIsCramped();
  const emergency = useUnseenEmergency();

  // With room for only one card, a colleague's emergency is acknowledged first.
  if (isCramped && emergency) return null;

  const [unanswered] = rollCalls
    .filter((rollCall) => standingOf(rollCall, me.id) === 'waiting')
    .flatMap((rollCall) => {
      const incident = incidents.find(({ id }) => id === rollCall.incidentId);
      return incident && incident.state !== 'closed' ? { rollCall, incident } : [];
    });
  return unanswered ? <Question key={unanswered.rollCall.id} {...unanswered} /> : null;
}

const useStyles = themed((colors) => ({
  card: {
    width: '100%',
    maxWidth: 520,
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
}));
