import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayIcon } from '@/components/ui/icons';
import { useColors } from '@/styles/theme';
import { videoColors } from '../palette';
import { StateBadge } from './StateBadge';
import { Still } from './Still';

/** One dimmed still, if there is any, to tell a waiting tile by. */
export function Paused({ imageUrl }: { imageUrl: string | null }): ReactElement {
  const [pausedAt] = useState(Date.now);
  const colors = useColors();
  return (
    <>
      {imageUrl !== null && <Still url={imageUrl} askedAt={pausedAt} contentFit="cover" />}
      <View style={styles.scrim}>
        <PlayIcon size={32} weight="fill" color={colors.onColor} />
      </View>
      <StateBadge state="paused" />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: videoColors.scrim,
  },
});
