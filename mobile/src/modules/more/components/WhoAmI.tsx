import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InitialsTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { spacing } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';

export function WhoAmI(): ReactElement {
  const { displayName, role, departmentId } = useMe();
  const nameOf = useDepartmentName();
  return (
    <View style={styles.row}>
      <InitialsTile name={displayName} />
      <View style={styles.names}>
        <Text variant="header">{displayName}</Text>
        <Text variant="detail" color="muted">
          {joinParts(t(`roles.${role}`), nameOf(departmentId))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  names: { flex: 1 },
});
