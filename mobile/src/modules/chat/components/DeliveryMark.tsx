import { useState, type ReactElement } from 'react';
import { WarningCircleIcon } from '@/components/ui/icons';
import { PendingPill } from '@/components/ui/PendingPill';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { EntryMenu } from '@/modules/sync/components/EntryMenu';
import { formatClock } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import type { Line } from '../transcript';

/** What has become of one of my messages. */
export function DeliveryMark({ message, entry }: Pick<Line, 'message' | 'entry'>): ReactElement {
  const [isMenuOpen, setMenuOpen] = useState(false);
  if (!entry || entry.state === 'sent') {
    return (
      <Text variant="detail" color="muted">
        {joinParts(formatClock(message.sentAt), t('chat.sent'))}
      </Text>
    );
  }
  if (entry.state === 'waiting') {
    return <PendingPill />;
  }
  return (
    <>
      <Tappable hitSlop={14} accessibilityHint={entry.reason} onPress={() => setMenuOpen(true)}>
        <Pill tone="danger" icon={WarningCircleIcon} label={t('chat.failed')} />
      </Tappable>
      {isMenuOpen && <EntryMenu entry={entry} onClose={() => setMenuOpen(false)} />}
    </>
  );
}
