import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MapTrifoldIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { spacing, themed, useColors } from '@/styles/theme';

/** Stands where the map would, in a build that has no Mapbox token. */
export function NoMap(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.ground}>
      <MapTrifoldIcon size={32} color={colors.muted} />
      <Text variant="rowTitle" centered>
        {t('map.noToken.title')}
      </Text>
      <Text variant="detail" color="muted" centered style={styles.message}>
        {t('map.noToken.message')}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
  message: { maxWidth: 240 },
}));
