import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  color?: ColorName;
  detailLines?: number;
  children?: ReactNode;
}

/** The text of a row or a card. It takes the width that its neighbours leave. */
export function TitleAndDetail({
  title,
  detail,
  color,
  detailLines,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.column}>
      <Text variant="rowTitle" color={color} numberOfLines={3}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" color="muted" numberOfLines={detailLines}>
          {detail}
        </Text>
      )}
      {!!children && <View style={styles.extra}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  extra: { marginTop: 6 },
});
