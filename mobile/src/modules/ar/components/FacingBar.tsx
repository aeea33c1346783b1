import type { CompassPoint } from '@muster/domain/geometry/distance';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { CompassIcon, ListBulletsIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useFloatingStyles } from '@/modules/map/components/floatingStyles';
import { spacing, useColors } from '@/styles/theme';

interface Props {
  direction: CompassPoint;
  crowdedOut: number;
}

export const FacingBar = memo(function FacingBar({ direction, crowdedOut }: Props): ReactElement {
  const floating = useFloatingStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <View style={[floating.capsule, styles.shrinking]}>
        <CompassIcon size={22} color={colors.action} />
        <View style={styles.shrinking}>
          <Text variant="label">{t('ar.facing', { direction: t(`compass.${direction}`) })}</Text>
          {crowdedOut > 0 && (
            <Text variant="caption" color="muted">
              {t('ar.crowdedOut', { count: crowdedOut })}
            </Text>
          )}
        </View>
      </View>
      <IconButton
        floating
        icon={ListBulletsIcon}
        label={t('ar.openNearby')}
        onPress={() => router.push('/nearby')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
