import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  DropIcon,
  FireTruckIcon,
  PoliceCarIcon,
  WarningIcon,
  type Icon,
} from '@/components/ui/icons';
import { FLOATING_SHADOW, radius, themed, useColors, useIsDark } from '@/styles/theme';

const LIGHT = { street: '#FFFFFF', block: '#EEF0EA', house: '#E3E6DD', park: '#D3E4BA' };
const DARK = { street: '#3B3E3E', block: '#1F2121', house: '#292B2B', park: '#27351F' };

const BLOCKS = Array.from({ length: 64 }, (_, index) => ({
  x: (index % 8) * 86 - 150,
  y: Math.floor(index / 8) * 86 - 110,
  // Uneven steps through small primes make the houses look unplanned.
  width: 20 + ((index * 7) % 13),
  height: 20 + ((index * 11) % 17),
}));
const PARK = BLOCKS[29];

const MARKERS: { icon: Icon; place: ViewStyle }[] = [
  { icon: PoliceCarIcon, place: { left: '18%', top: '24%', backgroundColor: '#1B5FA8' } },
  { icon: DropIcon, place: { left: '22%', top: '58%', backgroundColor: '#0B6E8A' } },
  { icon: FireTruckIcon, place: { left: '76%', top: '62%', backgroundColor: '#B5470F' } },
];

/** A drawn map for the sign-in screen, which has no tiles to show yet. */
export function TownPicture(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { street, block, house, park } = useIsDark() ? DARK : LIGHT;

  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 440"
        preserveAspectRatio="xMidYMid slice"
        style={styles.layer}
      >
        <Rect width={390} height={440} fill={street} />
        <G transform="rotate(-14 195 220)">
          {BLOCKS.map(({ x, y, width, height }) => (
            <G key={`${x} ${y}`} transform={`translate(${x} ${y})`} fill={house}>
              <Rect width={78} height={78} rx={2} fill={block} />
              <Rect x={7} y={7} width={width} height={height} rx={2} />
              <Rect x={71 - height + 6} y={10} width={height - 6} height={width} rx={2} />
              <Rect x={width - 10} y={50} width={height + 8} height={20} rx={2} />
            </G>
          ))}
          <Rect x={PARK?.x} y={PARK?.y} width={78} height={78} rx={4} fill={park} />
        </G>
        <Circle
          cx={195}
          cy={220}
          r={82}
          fill="#E5392E"
          fillOpacity={0.16}
          stroke="#E5392E"
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <Svg width="100%" height="100%" style={styles.layer}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.62} stopColor={colors.ground} stopOpacity={0} />
            <Stop offset={0.98} stopColor={colors.ground} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
      {MARKERS.map(({ icon: Glyph, place }) => (
        <View key={String(place.left)} style={[styles.marker, styles.layer, place]}>
          <Glyph size={18} weight="fill" color={colors.onColor} />
        </View>
      ))}
      <View style={[styles.marker, styles.hazard]}>
        <View style={styles.upright}>
          <WarningIcon size={18} weight="fill" color={colors.onColor} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  picture: {
    flexGrow: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { position: 'absolute' },
  marker: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.onColor,
    borderRadius: radius.round,
    boxShadow: FLOATING_SHADOW,
  },
  hazard: {
    borderRadius: radius.control,
    backgroundColor: colors.alarm,
    transform: [{ rotate: '45deg' }],
  },
  upright: { transform: [{ rotate: '-45deg' }] },
}));
