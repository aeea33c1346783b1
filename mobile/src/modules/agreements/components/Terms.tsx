import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { ArrowsLeftRightIcon, EyeSlashIcon, XCircleIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { t } from '@/configs/translations';
import { spacing } from '@/styles/theme';

const TERMS = [
  { key: 'allows', icon: ArrowsLeftRightIcon },
  { key: 'revealsNothing', icon: EyeSlashIcon },
  { key: 'eitherEnds', icon: XCircleIcon },
] as const;

export function Terms(): ReactElement {
  return (
    <Group gap="lg">
      {TERMS.map(({ key, icon }) => (
        <View key={key} style={styles.term}>
          <IconTile icon={icon} color="action" />
          <TitleAndDetail
            title={t(`agreements.terms.${key}`)}
            detail={t(`agreements.terms.${key}Detail`)}
          />
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
