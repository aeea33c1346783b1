import type { MapObject } from '@muster/domain/objects/mapObject';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordTitle } from '@/components/ui/RecordTitle';
import { Text } from '@/components/ui/Text';
import { spacing, useIsCramped } from '@/styles/theme';
import { useObjectSummary } from '../hooks/useObjectSummary';
import { ObjectTile } from './ObjectTile';

interface Props {
  object: MapObject;
  /** An icon button at the right. */
  children?: ReactNode;
}

export function ObjectHeading({ object, children }: Props): ReactElement {
  const summary = useObjectSummary(object);
  const isCramped = useIsCramped();
  return (
    <View style={styles.row}>
      {!isCramped && <ObjectTile object={object} />}
      <View style={styles.text}>
        <RecordTitle role="heading" title={object.title} />
        <Text variant="detail" color="muted">
          {summary}
        </Text>
      </View>
      <View style={styles.button}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  button: { marginHorizontal: -spacing.md },
});
