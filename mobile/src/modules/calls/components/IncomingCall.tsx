import { callRecords, ringsFor, type Call } from '@muster/domain/calls/call';
import { declineCallEvent } from '@muster/domain/calls/signalling';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PhoneDisconnectIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { useReadMarks } from '@/modules/conversations/hooks/useReadMarks';
import { connectionStore } from '@/store/connection';
import { FLOATING_SHADOW, radius, spacing, themed } from '@/styles/theme';
import { useEnterCall } from '../hooks/useEnterCall';
import { useTone } from '../hooks/useTone';
import { useDialled } from '../line';
import { CALL_ICONS } from '../wording';

function Ringing({ call, onRespond }: { call: Call; onRespond: () => void }): ReactElement {
  const { socket } = useServices();
  const styles = useStyles();
  const enter = useEnterCall();
  // A ringtone would take the sound away from a call that is under way.
  useTone('ringtone', useDialled() === null);
  const who = t(`calls.incoming.${call.kind}`, { name: call.callerName });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(who);
  }, [who]);

  function accept(): void {
    onRespond();
    void enter(call);
  }

  function decline(): void {
    onRespond();
    // If this is lost, the caller only waits until the ringing ends.
    socket.ask(declineCallEvent, { callId: call.id }).catch(() => {});
  }

  return (
    <View role="alert" style={styles.card}>
      <View style={styles.row}>
        <InitialsTile name={call.callerName} />
        <TitleAndDetail title={call.channelName} detail={who} />
      </View>
      <View style={styles.row}>
        <Button
          grow
          variant="danger"
          icon={PhoneDisconnectIcon}
          label={t('calls.decline')}
          onPress={decline}
        />
        <Button grow icon={CALL_ICONS[call.kind]} label={t('calls.accept')} onPress={accept} />
      </View>
    </View>
  );
}

/** Rings above every screen. */
export function IncomingCall(): ReactElement | null {
  const me = useMe();
  const marks = useReadMarks();
  const isOnline = useStored(connectionStore, ({ status }) => status === 'online');
  const [respondedIds, setRespondedIds] = useState<string[]>([]);
  const call = useRecords(callRecords)
    .filter(({ id, channelId }) => !respondedIds.includes(id) && !marks.get(channelId)?.muted)
    .find((each) => ringsFor(me.id, each));

  if (!call || !isOnline) return null;
  return <Ringing call={call} onRespond={() => setRespondedIds([...respondedIds, call.id])} />;
}

const useStyles = themed((colors) => ({
  card: {
    width: '100%',
    maxWidth: 520,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
}));
