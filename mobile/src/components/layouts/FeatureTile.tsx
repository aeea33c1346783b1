import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, spacing, useColors, useIsCramped } from '@/styles/theme';
import type { Icon } from '../ui/icons';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail: string;
  icon: Icon;
  gradient: keyof typeof gradients;
  onPress: () => void;
}

/** A large tile. Two share a row. */
export function FeatureTile({
  title,
  detail,
  icon: Glyph,
  gradient,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const isCramped = useIsCramped();
  return (
    <Tappable onPress={() => onPress()} style={[styles.tile, isCramped && styles.alone]}>
      <LinearGradient colors={gradients[gradient]} start={[0, 0]} end={[1, 1]} style={styles.face}>
        <View style={styles.glyph}>
          <Glyph size={64} weight="fill" color={colors.onColor} />
        </View>
        <Text variant="header" color="onColor">
          {title}
        </Text>
        <Text variant="detail" color="onColor">
          {detail}
        </Text>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  alone: { flexBasis: '100%' },
  face: {
    flexGrow: 1,
    padding: 14,
    borderRadius: radius.sheet,
  },
  glyph: { alignSelf: 'flex-end', marginTop: -spacing.xs, opacity: 0.3 },
});
