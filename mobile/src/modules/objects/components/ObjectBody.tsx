import type { MapObject } from '@muster/domain/objects/mapObject';
import { isWhole } from '@muster/domain/objects/visibility';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Banner } from '@/components/ui/Banner';
import { FactRow } from '@/components/ui/FactRow';
import { CloudWarningIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { AppletSections } from '@/modules/applets/components/AppletSections';
import { ObjectDocuments } from '@/modules/attachments/components/ObjectDocuments';
import { ObjectPhotos } from '@/modules/attachments/components/ObjectPhotos';
import { FeedSection } from '@/modules/connectors/components/FeedSection';
import { ObjectWork } from '@/modules/incidents/components/ObjectWork';
import { ReportSection } from '@/modules/reports/components/ReportSection';
import { SheetVideo } from '@/modules/video/components/SheetVideo';
import { ClearHazardButton } from '@/modules/warnings/components/ClearHazardButton';
import { HazardReach } from '@/modules/warnings/components/HazardReach';
import type { Local } from '@/store/records';
import { spacing } from '@/styles/theme';
import { formatMoment } from '@/utils/formatTime';
import { unsentHazardIds } from '../unsent';
import { EditNotices } from './EditNotices';
import { FieldFacts } from './FieldFacts';
import { FieldNotes } from './FieldNotes';
import { ObjectActions } from './ObjectActions';
import { ObjectHeading } from './ObjectHeading';
import { ObjectPills } from './ObjectPills';

interface Props {
  object: Local<MapObject>;
  menu?: ReactNode;
  moreFacts?: ReactNode;
}

/** What the sheet on the map and the detail screen have in common. */
export function ObjectBody({ object, menu, moreFacts }: Props): ReactElement {
  const isUnsentHazard = unsentHazardIds(useOutboxEntries()).includes(object.id);
  return (
    <Group gap="md">
      <ObjectHeading object={object}>{menu}</ObjectHeading>
      {isUnsentHazard && (
        <Banner tone="danger" icon={CloudWarningIcon} message={t('objects.unsentHazard')} />
      )}
      <SheetVideo id={object.id} />
      <ObjectPills object={object} />
      <EditNotices object={object} />
      <ObjectActions object={object} />
      <FeedSection object={object} />
      {object.notes !== '' && <Text selectable>{object.notes}</Text>}
      {!isUnsentHazard && <HazardReach objectId={object.id} />}
      <ClearHazardButton object={object} />
      <ObjectPhotos object={object} />
      <ReportSection object={object} />
      <ObjectDocuments object={object} />
      <View>
        <FieldFacts object={object} />
        {moreFacts}
        <FactRow label={t('objects.fact.updated')} value={formatMoment(object.updatedAt)} />
      </View>
      {isWhole(object) && <AppletSections object={object} />}
      {isWhole(object) && <FieldNotes object={object} />}
      <View style={styles.edgeToEdge}>
        <ObjectWork object={object} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
