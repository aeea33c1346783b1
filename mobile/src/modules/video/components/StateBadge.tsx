import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { radius, spacing, themed } from '@/styles/theme';
import { videoColors } from '../palette';

type State = 'connecting' | 'live' | 'stills' | 'paused';

export function StateBadge({ state }: { state: State }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {(state === 'live' || state === 'stills') && <View style={styles.dot} />}
      <Text variant="pill" color="onColor">
        {t(`video.states.${state}`)}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: videoColors.scrim,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
