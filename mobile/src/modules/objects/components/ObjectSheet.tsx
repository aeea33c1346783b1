import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InfoIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useSelect } from '@/modules/map/hooks/useSelection';
import { spacing } from '@/styles/theme';
import { useObject } from '../hooks/useObject';
import { MissingObject } from './MissingObject';
import { ObjectBody } from './ObjectBody';
import { ObjectMenu } from './ObjectMenu';

/** The content of the map's bottom sheet for a selected object. */
export function ObjectSheet({ id }: { id: string }): ReactElement {
  const { object, isLoading } = useObject(id);
  const select = useSelect();
  if (!object) return <MissingObject isLoading={isLoading} />;

  const openDetail = {
    icon: InfoIcon,
    label: t('objects.allDetails'),
    onPress: () => router.push(`/objects/${id}`),
  };
  return (
    <View style={styles.sheet}>
      <ObjectBody
        object={object}
        menu={<ObjectMenu object={object} firstItem={openDetail} onDeleted={() => select(null)} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingHorizontal: spacing.lg },
});
