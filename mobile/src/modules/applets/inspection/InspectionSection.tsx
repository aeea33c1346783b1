import type { FieldNote } from '@muster/domain/objects/fieldNote';
import type { WholeObject } from '@muster/domain/objects/mapObject';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { ResultPill } from '@/modules/objects/components/ResultPill';
import type { Local } from '@/store/records';
import { formatMoment } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';
import { InspectionDrawer } from './InspectionDrawer';

function bylineOf({ authorName, createdAt, pendingLocal }: Local<FieldNote>): string {
  return joinParts(authorName, pendingLocal ? t('common.pending') : formatMoment(createdAt));
}

export function InspectionSection({ object }: { object: WholeObject }): ReactElement {
  const [isInspecting, setInspecting] = useState(false);
  const last = object.fieldNotes?.filter(({ result }) => result).at(-1);
  return (
    <Group gap="xs">
      <SectionTitle
        title={t('applets.inspection.last')}
        action={{ label: t('applets.inspection.start'), onPress: () => setInspecting(true) }}
      />
      {last?.result && <ResultPill result={last.result} />}
      <Text variant="detail" color="muted">
        {last ? bylineOf(last) : t('applets.inspection.never')}
      </Text>
      {isInspecting && <InspectionDrawer object={object} onClose={() => setInspecting(false)} />}
    </Group>
  );
}
