import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BroadcastIcon } from '@/components/ui/icons';
import { InitialsTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useOrganization } from '@/hooks/useOrganization';
import { spacing } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';

export function WhoAmI(): ReactElement {
  const { displayName, role, departmentId, shareLocation } = useMe();
  const nameOf = useDepartmentName();
  const city = useOrganization()?.name;
  return (
    <View style={styles.row}>
      <InitialsTile name={displayName} />
      <View style={styles.names}>
        <Text variant="header">{displayName}</Text>
        <Text variant="detail" color="muted">
          {joinParts(t(`roles.${role}`), departmentId ? nameOf(departmentId) : city)}
        </Text>
      </View>
      {shareLocation && (
        <Pill tone="action" icon={BroadcastIcon} label={t('shell.sharingLocation')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  names: { flexGrow: 1, flexBasis: 130 },
});
