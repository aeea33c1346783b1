import type { MapObject } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';
import { ReportRow } from './ReportRow';

interface Props {
  objects: MapObject[];
  onContinue: () => void;
  onClose: () => void;
}

export function SimilarDrawer({ objects, onContinue, onClose }: Props): ReactElement {
  function open(id: string): void {
    onClose();
    router.push(`/objects/${id}`);
  }

  return (
    <Drawer
      title={t('reports.form.similar')}
      onClose={onClose}
      footer={<Button grow label={t('reports.form.different')} onPress={onContinue} />}
    >
      <Text color="muted">{t('reports.form.similarMessage')}</Text>
      <View style={styles.rows}>
        {objects.map((object) => (
          <ReportRow key={object.id} report={object} onPress={() => open(object.id)} />
        ))}
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
