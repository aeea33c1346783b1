import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { Screen } from '@/components/layouts/Screen';
import { BellRingingIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import { spacing } from '@/styles/theme';
import { toggled } from '@/utils/toggled';
import { useChangeProfile } from '../hooks/useChangeProfile';

export function FollowedTypesScreen(): ReactElement {
  const { followedTypeIds } = useMe();
  const change = useChangeProfile();
  const nameOf = useDepartmentName();
  const types = useRecords(objectTypeRecords)
    .filter(({ id, archived }) => !archived || followedTypeIds.includes(id))
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <Screen title={t('settings.followedTypes')} body="fixed">
      <List
        items={types}
        header={
          <Group inset>
            <Text color="muted">{t('settings.followHelp')}</Text>
          </Group>
        }
        empty={{
          icon: BellRingingIcon,
          title: t('settings.noTypes'),
          message: t('settings.noTypesDetail'),
        }}
        renderItem={(type) => (
          <View style={styles.row}>
            <SwitchRow
              flat
              leading={<TypeTile type={type} />}
              title={type.name}
              detail={nameOf(type.departmentId)}
              value={followedTypeIds.includes(type.id)}
              onChange={() => change({ followedTypeIds: toggled(followedTypeIds, type.id) })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
