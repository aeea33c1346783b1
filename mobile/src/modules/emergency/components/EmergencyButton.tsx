import { isStaff } from '@muster/domain/accounts/roles';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { FLOATING_SHADOW, radius, themed, TOUCH_SIZE } from '@/styles/theme';
import { emergencyCaller } from '../caller';
import { useMyEmergency } from '../hooks/useEmergencies';

const HOLD_MS = 1500;
// The halo outgrows the thumb that hides the button.
const HALO_SCALE = 3;
const WHILE_HELD = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Holding it sends at once. A tap, which is all that a screen reader gives, asks first. */
export function EmergencyButton(): ReactElement | null {
  const styles = useStyles();
  const me = useMe();
  const mine = useMyEmergency();
  const caller = emergencyCaller(useServices());
  const confirm = useConfirm();
  const scale = useSharedValue(0);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (!isStaff(me) || (mine && !mine.isCancelled)) return null;

  function raise(): void {
    scale.set(0);
    caller.raise();
    void notificationAsync(NotificationFeedbackType.Warning);
  }

  async function askFirst(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('emergency.raiseTitle'),
      message: t('emergency.raiseMessage'),
      action: t('emergency.raise'),
    });
    if (isConfirmed) raise();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('emergency.title')}
      accessibilityHint={t('emergency.hint')}
      delayLongPress={HOLD_MS}
      onPressIn={() => scale.set(withTiming(HALO_SCALE, WHILE_HELD))}
      onPressOut={() => scale.set(0)}
      onPress={askFirst}
      onLongPress={raise}
      style={styles.button}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, growth]} />
      <Text variant="rowTitle" color="danger" maxFontSizeMultiplier={1.2} selectable={false}>
        {t('emergency.sos')}
      </Text>
    </Pressable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  halo: {
    borderRadius: radius.round,
    backgroundColor: colors.alarm,
    opacity: 0.4,
    pointerEvents: 'none',
  },
}));
