import type { Reading, Sensor } from '@muster/domain/sensors/sensor';
import { DAY_MS } from '@muster/domain/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useNow } from '@/hooks/useNow';
import { spacing, tint, useColors } from '@/styles/theme';
import { readingLabel } from '../readingLabel';

const HEIGHT = 112;
// Half a line of the scale's text, so that each number stands level with its value.
const INSET = 9;

interface Props {
  sensor: Sensor;
  readings: Reading[];
}

function Plot({
  sensor,
  readings,
  bottom,
  top,
}: Props & { bottom: number; top: number }): ReactElement {
  const colors = useColors();
  const now = useNow();
  const [width, setWidth] = useState(0);

  const xOf = (at: string): number =>
    (width - INSET) * Math.min(1, 1 - (now - Date.parse(at)) / DAY_MS);
  const yOf = (value: number): number =>
    top === bottom ? HEIGHT / 2 : INSET + ((top - value) / (top - bottom)) * (HEIGHT - 2 * INSET);
  const points = readings.map(({ at, value }) => ({ x: xOf(at), y: yOf(value) }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const [first, last] = [points[0], points.at(-1)];

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${first?.x},${HEIGHT} ${line} ${last?.x},${HEIGHT}`}
          fill={tint(colors.info)}
        />
        {sensor.threshold !== undefined && (
          <Line
            x2={width}
            y1={yOf(sensor.threshold)}
            y2={yOf(sensor.threshold)}
            stroke={colors.danger}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
        )}
        <Polyline
          points={line}
          fill="none"
          stroke={colors.info}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={last?.x} cy={last?.y} r={4} fill={colors.info} />
      </Svg>
    </View>
  );
}

/** The last 24 hours, with the threshold as a dashed line. */
export function ReadingChart({ sensor, readings }: Props): ReactElement {
  const { threshold, unit } = sensor;
  const values = readings.map(({ value }) => value);
  const scale = threshold === undefined ? values : [...values, threshold];
  const [bottom, top] = [Math.min(...scale), Math.max(...scale)];
  const label = (value: number): string => readingLabel({ value, unit });
  const summary = t('sensors.chart', {
    lowest: label(Math.min(...values)),
    highest: label(Math.max(...values)),
  });

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary} style={styles.row}>
        <Plot sensor={sensor} readings={readings} bottom={bottom} top={top} />
        {top > bottom && (
          <View style={styles.scale}>
            {[top, bottom].map((value) => (
              <Text key={value} variant="caption" color="muted">
                {readingLabel({ value, unit: '' })}
              </Text>
            ))}
          </View>
        )}
      </View>
      <View style={[styles.row, styles.legend]}>
        <Text variant="caption" color="muted">
          {t('sensors.dayAgo')}
        </Text>
        {threshold !== undefined && (
          <Text variant="caption" color="danger">
            {t('sensors.threshold', { reading: label(threshold) })}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t('sensors.now')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  plot: { flex: 1, height: HEIGHT },
  scale: { justifyContent: 'space-between' },
  legend: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
