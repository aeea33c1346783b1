import { editNoticeRecords, type EditNotice } from '@muster/domain/objects/history';
import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useSave } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { radius, spacing, themed, tint } from '@/styles/theme';
import { useDescribeChange } from '../hooks/useDescribeChange';
import { dismissNotice } from '../writes';
import { LostShape } from './LostShape';

function NoticeCard({ object, notice }: { object: MapObject; notice: EditNotice }): ReactElement {
  const styles = useStyles();
  const describe = useDescribeChange(object);
  const save = useSave();
  return (
    <View style={styles.card}>
      <SectionTitle
        title={t('objects.notice.replaced', { name: notice.editorName })}
        action={{
          label: t('objects.notice.dismiss'),
          onPress: () => save(dismissNotice(notice.id)),
        }}
      />
      {notice.changes.map((change) => (
        <Text key={change.field + change.key} variant="label" selectable>
          {change.field === 'geometry'
            ? t('objects.notice.lostPlace')
            : t('objects.notice.lost', describe(change))}
        </Text>
      ))}
      {notice.lostGeometry && (
        <LostShape object={object} noticeId={notice.id} geometry={notice.lostGeometry} />
      )}
    </View>
  );
}

/** What the user lost when someone else edited the same fields at the same time. */
export function EditNotices({ object }: { object: MapObject }): ReactElement[] {
  return useRecords(editNoticeRecords)
    .filter(({ objectId }) => objectId === object.id)
    .map((notice) => <NoticeCard key={notice.id} object={object} notice={notice} />);
}

const useStyles = themed((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: tint(colors.pending),
  },
}));
