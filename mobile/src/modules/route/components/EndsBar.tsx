import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { MODEST_TEXT_SCALE, radius, spacing, themed, TOUCH_SIZE } from '@/styles/theme';
import type { Ends } from '../hooks/useEnds';

/** The two ends. Tapping one lets the next tap on the map move it. */
export function EndsBar({ ends }: { ends: Ends }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {(['from', 'to'] as const).map((side) => {
        const isPicking = ends.picking === side;
        return (
          <Tappable
            key={side}
            aria-selected={isPicking}
            accessibilityHint={t('route.pickHint')}
            onPress={() => ends.pick(isPicking ? undefined : side)}
            style={[styles.end, isPicking && styles.picking]}
          >
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
              {t(`route.${side}`)}
            </Text>
            <Text
              variant="label"
              color={ends[side] ? 'text' : 'muted'}
              numberOfLines={2}
              maxFontSizeMultiplier={MODEST_TEXT_SCALE}
            >
              {ends[side]?.title ?? t('route.notChosen')}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  end: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.tile,
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  picking: { borderColor: colors.action },
}));
