import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '@/components/ui/option';
import { Tappable } from '@/components/ui/Tappable';
import { radius, spacing, themed } from '@/styles/theme';

interface Props {
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
  renderFace: (value: string) => ReactNode;
}

/** A grid of choices that are pictures. Their labels are for screen readers. */
export function Swatches({ options, value, onChange, renderFace }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.swatch, option.value === value && styles.chosen]}
        >
          {renderFace(option.value)}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tile,
  },
  chosen: { borderWidth: 3, borderColor: colors.action },
}));
