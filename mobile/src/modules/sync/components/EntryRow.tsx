import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ClockIcon, PauseCircleIcon, WarningCircleIcon } from '@/components/ui/icons';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import type { OutboxEntry } from '@/store/outbox/entry';
import { formatMoment } from '@/utils/formatTime';

const LOOKS = {
  waiting: { icon: ClockIcon, tone: 'pending' },
  held: { icon: PauseCircleIcon, tone: 'danger' },
  refused: { icon: WarningCircleIcon, tone: 'danger' },
} as const;

interface Props {
  entry: OutboxEntry;
  isHeld: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, isHeld, onPress }: Props): ReactElement {
  const unrefused = isHeld ? 'held' : 'waiting';
  const standing = entry.state === 'refused' ? 'refused' : unrefused;
  const { icon, tone } = LOOKS[standing];
  return (
    <Row
      icon={icon}
      iconColor={tone}
      title={entry.label}
      detail={formatMoment(entry.queuedAt)}
      onPress={onPress}
    >
      <Group gap="xs">
        <PillRow>
          <Pill tone={tone} label={t(`sync.${standing}`)} />
        </PillRow>
        {standing !== 'waiting' && (
          <Text variant="detail">{entry.reason ?? t('sync.heldReason')}</Text>
        )}
      </Group>
    </Row>
  );
}
