import { hasClearlyReturned, isPastThreshold, type Threshold } from '@muster/domain/sensors/sensor';
import type { Audience } from '@muster/domain/sync/audience';
import { MINUTE_MS } from '@muster/domain/time';
import type { Transaction } from '../../database/transaction';
import { raiseAlerts, type NewAlert } from '../alerts/service';
import { placeOf, staffTitleOf } from '../sources/item';
import type { Saved } from '../sources/save';
import { thresholdFor } from './props';
import {
  findSensorStates,
  insertReadings,
  saveSensorStates,
  type NewReading,
  type SensorState,
} from './queries';
import { crossingAlert } from './wording';

// A feed without times cannot say whether a repeated value is a new reading.
const STEADY_READING_MS = 10 * MINUTE_MS;

function newReadingsOf(
  { item, objectId, outcome }: Saved,
  lastReadingAt: string,
  now: Date,
): NewReading[] {
  const isDue =
    outcome !== 'unchanged' || now.getTime() - Date.parse(lastReadingAt) >= STEADY_READING_MS;
  const nowText = now.toISOString();
  return (item.measurement?.readings ?? []).flatMap(({ value, at }) => {
    // A time in the future would hide every true reading until then.
    const isDated = at !== undefined && at <= nowText;
    const isNew = isDated ? at > lastReadingAt : isDue;
    return isNew ? { ...placeOf(item), sensorId: objectId, value, at: isDated ? at : nowText } : [];
  });
}

/** Walks through the values in order. `crossing` is the last at which the sensor began to alert. */
function follow(
  values: number[],
  threshold: Threshold,
  wasAlerting: boolean,
): { isAlerting: boolean; crossing?: number } {
  let isAlerting = wasAlerting;
  let crossing: number | undefined;
  for (const value of values) {
    if (isAlerting) {
      isAlerting = !hasClearlyReturned(value, threshold);
    } else if (isPastThreshold({ ...threshold, value, threshold: threshold.value })) {
      isAlerting = true;
      crossing = value;
    }
  }
  return { isAlerting, crossing };
}

interface Watch {
  connectorId: string;
  threshold: Threshold | null;
  alertTo: Audience[];
}

interface Update {
  state: SensorState;
  readings: NewReading[];
  alert?: NewAlert;
}

function updateOf(saved: Saved, earlier: SensorState | undefined, watch: Watch, now: Date): Update {
  const { item, objectId: id } = saved;
  const { metric = '', unit = '', readings: reported = [] } = item.measurement ?? {};
  const since = earlier?.lastReadingAt ?? new Date(0).toISOString();
  const readings = newReadingsOf(saved, since, now);
  const lastReadingAt = readings.at(-1)?.at ?? since;
  const state = { id, connectorId: watch.connectorId, lastReadingAt, isAlerting: false };

  const threshold = thresholdFor(metric, watch.threshold);
  if (!threshold) return { state, readings };
  // A new sensor's past is no news. The latest value always counts, as the threshold may have moved.
  const values = [...(earlier ? readings : []), ...reported.slice(-1)].map(({ value }) => value);
  const { isAlerting, crossing } = follow(values, threshold, earlier?.isAlerting ?? false);
  const update = { state: { ...state, isAlerting }, readings };
  if (crossing === undefined || watch.alertTo.length === 0) return update;

  const text = crossingAlert(staffTitleOf(item), crossing, unit, threshold);
  const about = { refId: id, link: `/objects/${id}`, place: placeOf(item) };
  return { ...update, alert: { kind: 'sensor', to: watch.alertTo, text, ...about } };
}

export async function recordReadings(
  tx: Transaction,
  sensors: Saved[],
  watch: Watch,
): Promise<void> {
  const states = await findSensorStates(
    tx,
    sensors.map(({ objectId }) => objectId),
  );
  const earlier = new Map(states.map((state) => [state.id, state]));
  const updates = sensors.map((saved) =>
    updateOf(saved, earlier.get(saved.objectId), watch, tx.now),
  );
  await saveSensorStates(
    tx,
    updates.map(({ state }) => state),
  );
  await insertReadings(
    tx,
    updates.flatMap(({ readings }) => readings),
  );
  await raiseAlerts(
    tx,
    updates.flatMap(({ alert }) => alert ?? []),
  );
}
