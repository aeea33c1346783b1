import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BroadcastIcon, PhoneCallIcon } from '@/components/ui/icons';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { gradients, spacing, themed, TOUCH_SIZE, useColors } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import type { Dialling } from '../activeCall';
import { useTone } from '../hooks/useTone';
import { hangUp, lineStore, useDialled, type Line } from '../line';

function routeOf({ kind }: Dialling): string {
  return kind === 'broadcast' ? '/broadcasts/new' : '/call';
}

function isRingingOut(line: Line | null): boolean {
  return (
    !!line && !line.ending && line.dialled.kind !== 'broadcast' && line.roster?.answeredAt === null
  );
}

function CallBar({ dialled }: { dialled: Dialling }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isBroadcast = dialled.kind === 'broadcast';
  const Glyph = isBroadcast ? BroadcastIcon : PhoneCallIcon;
  // A live broadcast's screen is always further down the stack. A call's may have been closed.
  const open = isBroadcast ? router.dismissTo : router.navigate;
  return (
    <Tappable
      onPress={() => open(routeOf(dialled))}
      style={[
        styles.bar,
        isBroadcast && styles.live,
        { paddingTop: top, minHeight: top + TOUCH_SIZE },
      ]}
    >
      <StatusBar style="light" />
      <Glyph size={20} weight="fill" color={colors.onColor} />
      <Text variant="label" color="onColor" numberOfLines={1} style={styles.label}>
        {joinParts(t(isBroadcast ? 'broadcast.youAreLive' : 'calls.return'), dialled.channelName)}
      </Text>
    </Tappable>
  );
}

/** During a call, a bar leads back to it. Screens make room by taking it for part of the notch. */
export function UnderCallBar({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const dialled = useDialled();
  const pathname = usePathname();
  const hasBar = dialled !== null && pathname !== routeOf(dialled);
  const insets = useSafeAreaInsets();
  const lowered = useMemo(() => ({ ...insets, top: insets.top + TOUCH_SIZE }), [insets]);

  useEffect(() => () => hangUp(services), [services]);
  useKeepAwake('call', dialled !== null && dialled.kind !== 'audio');
  useTone(
    'ringback',
    useStored(lineStore, ({ line }) => isRingingOut(line)),
  );

  return (
    <>
      <SafeAreaInsetsContext value={hasBar ? lowered : insets}>{children}</SafeAreaInsetsContext>
      {hasBar && <CallBar dialled={dialled} />}
    </>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: gradients.olive[0],
  },
  live: { backgroundColor: colors.alarm },
  label: { flexShrink: 1 },
}));
