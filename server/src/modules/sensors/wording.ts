import type { AlertText } from '@muster/domain/alerts/alert';
import type { Translated } from '@muster/domain/language';
import type { Threshold } from '@muster/domain/sensors/sensor';

export function crossingAlert(
  sensorName: string,
  value: number,
  unit: string,
  threshold: Threshold,
): Translated<AlertText> {
  const reading = `${value} ${unit}`.trim();
  const limit = `${threshold.value} ${unit}`.trim();
  const isHigh = threshold.alertWhen === 'above';
  return {
    en: {
      title: `${sensorName} reads ${reading}`,
      body: `It has ${isHigh ? 'risen' : 'fallen'} past its threshold of ${limit}.`,
    },
    es: {
      title: `${sensorName} marca ${reading}`,
      body: `${isHigh ? 'Superó' : 'Bajó de'} su umbral de ${limit}.`,
    },
  };
}
