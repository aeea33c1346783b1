import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { PastCallCard } from '@/modules/calls/components/PastCallCard';
import { useByline } from '@/modules/conversations/hooks/useWording';
import { spacing, themed } from '@/styles/theme';
import { formatClock, formatDay } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import type { Line } from '../transcript';
import { DeliveryMark } from './DeliveryMark';
import { MessagePhoto } from './MessagePhoto';
import { ObjectCard } from './ObjectCard';

export const Bubble = memo(function Bubble(line: Line): ReactElement {
  const { message, entry, startsDay, startsTurn } = line;
  const { text, attachmentUrl, objectId, call, sentAt } = message;
  const styles = useStyles();
  const byline = useByline(message);
  const isMine = message.authorId === useMe().id;
  const isUnsent = entry !== undefined && entry.state !== 'sent';

  return (
    <View style={[styles.line, startsTurn && styles.turn, isMine && styles.myLine]}>
      {startsDay && (
        <Text variant="detail" color="muted" role="heading" style={styles.day}>
          {formatDay(sentAt)}
        </Text>
      )}
      {startsTurn && !isMine && (
        <Text variant="detail" color="muted">
          {joinParts(byline, formatClock(sentAt))}
        </Text>
      )}
      {call && <PastCallCard call={call} endedAt={sentAt} />}
      {!!attachmentUrl && <MessagePhoto message={message} />}
      {!!text && (
        <View
          style={[styles.bubble, isMine ? styles.mine : styles.theirs, isUnsent && styles.unsent]}
        >
          <Text selectable color={isMine ? 'onAccent' : 'text'}>
            {text}
          </Text>
          {!!objectId && <ObjectCard id={objectId} />}
        </View>
      )}
      {isMine && !call && <DeliveryMark message={message} entry={entry} />}
    </View>
  );
});

const useStyles = themed((colors) => ({
  line: { alignItems: 'flex-start', gap: 3, paddingTop: spacing.xs },
  myLine: { alignItems: 'flex-end', paddingTop: spacing.sm },
  turn: { paddingTop: spacing.md },
  day: { alignSelf: 'center', marginVertical: spacing.sm },
  bubble: {
    maxWidth: '84%',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 16,
  },
  theirs: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.tile },
  mine: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
  unsent: { opacity: 0.78 },
}));
