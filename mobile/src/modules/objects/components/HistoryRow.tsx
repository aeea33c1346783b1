import type { HistoryEntry } from '@muster/domain/objects/history';
import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import {
  ArrowCounterClockwiseIcon,
  CameraIcon,
  FilePdfIcon,
  MapPinPlusIcon,
  NoteIcon,
  PencilSimpleIcon,
  TrashIcon,
  type Icon,
} from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { useDescribeChange } from '../hooks/useDescribeChange';

const ICONS: Record<HistoryEntry['action'], Icon> = {
  added: MapPinPlusIcon,
  edited: PencilSimpleIcon,
  deleted: TrashIcon,
  restored: ArrowCounterClockwiseIcon,
  photoAdded: CameraIcon,
  photoRemoved: CameraIcon,
  documentAdded: FilePdfIcon,
  documentRemoved: FilePdfIcon,
  noteRemoved: NoteIcon,
};

interface Props {
  object: MapObject;
  entry: HistoryEntry;
}

export function HistoryRow({ object, entry }: Props): ReactElement {
  const { action, changes, actorName, madeAt } = entry;
  const describe = useDescribeChange(object);
  return (
    <Row
      icon={ICONS[action]}
      title={t(`objects.history.action.${action}`)}
      detail={joinParts(actorName, formatMoment(madeAt))}
    >
      {changes.length > 0 &&
        changes.map((change) => (
          <Text key={change.field + change.key} variant="detail" selectable>
            {change.field === 'geometry'
              ? t('objects.history.moved')
              : t('objects.history.change', describe(change))}
          </Text>
        ))}
    </Row>
  );
}
