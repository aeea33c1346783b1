import { objectRecords } from '@muster/domain/objects/mapObject';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useWayTo } from '@/hooks/useMyFix';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { showOnMap } from '@/modules/map/showOnMap';
import { ObjectTile } from '@/modules/objects/components/ObjectTile';
import { radius, spacing, themed } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';

/** Drawn from the reader's own copy, so it is current, and gone once they lose the object. */
export function ObjectCard({ id }: { id: string }): ReactElement | null {
  const styles = useStyles();
  const services = useServices();
  const nameOf = useDepartmentName();
  const object = useRecord(objectRecords, id);
  const way = useWayTo(object?.geometry);
  if (!object) return null;

  return (
    <Tappable
      accessibilityHint={t('chat.showOnMap')}
      onPress={() => showOnMap(services, { selection: { kind: 'object', id } })}
      style={styles.card}
    >
      <ObjectTile object={object} />
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={2}>
          {object.title}
        </Text>
        <Text variant="detail" color="muted">
          {joinParts(nameOf(object.ownerDeptId), way)}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  words: { flexShrink: 1 },
}));
