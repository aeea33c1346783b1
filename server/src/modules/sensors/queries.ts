import { limits } from '@muster/domain/limits';
import type { Reading } from '@muster/domain/sensors/sensor';
import sql from 'sql-template-tag';
import { toJsonRows, type Queryable } from '../../database/database';
import type { Transaction } from '../../database/transaction';

export interface SensorState {
  id: string;
  connectorId: string;
  isAlerting: boolean;
  lastReadingAt: string;
}

export type NewReading = Pick<Reading, 'sensorId' | 'value' | 'lat' | 'lng' | 'at'>;

export function findSensorStates(db: Queryable, ids: string[]): Promise<SensorState[]> {
  return db.all(sql`select * from sensors where id = any(${ids})`);
}

export async function saveSensorStates(tx: Transaction, states: SensorState[]): Promise<void> {
  await tx.run(sql`
    insert into sensors select * from json_populate_recordset(null::sensors, ${toJsonRows(states)})
    on conflict (id) do update set
      is_alerting = excluded.is_alerting, last_reading_at = excluded.last_reading_at
    where sensors is distinct from excluded`);
}

export async function insertReadings(tx: Transaction, readings: NewReading[]): Promise<void> {
  await tx.run(sql`
    insert into sensor_readings (sensor_id, value, lat, lng, at)
    select sensor_id, value, lat, lng, at
    from json_populate_recordset(null::sensor_readings, ${toJsonRows(readings)})
    on conflict do nothing`);
}

/** The lowest and the highest of every ten minutes, so that a chart misses no spike. */
export function listExtremesSince(
  db: Queryable,
  sensorId: string,
  since: Date,
): Promise<Omit<Reading, 'connectorId' | 'metric' | 'unit'>[]> {
  return db.all(sql`
    select id, sensor_id, value, lat, lng, at from (
      select *,
        row_number() over (period order by value, at) as from_lowest,
        row_number() over (period order by value desc, at desc) as from_highest
      from sensor_readings where sensor_id = ${sensorId} and at >= ${since}
      window period as (partition by date_bin('10 minutes', at, ${since}::timestamptz))
    ) as ranked
    where from_lowest = 1 or from_highest = 1 order by at`);
}

export async function pruneReadings(db: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - limits.readingRetentionMs);
  await db.run(sql`delete from sensor_readings where at < ${cutoff}`);
}
