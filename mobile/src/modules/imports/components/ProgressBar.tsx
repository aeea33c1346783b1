import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { Text } from '@/components/ui/Text';
import { radius, themed } from '@/styles/theme';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Group>
      <Text variant="label">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Group>
  );
}

const useStyles = themed((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.tile },
  done: { height: 10, minWidth: 10, borderRadius: radius.round, backgroundColor: colors.action },
}));
