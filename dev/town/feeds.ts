import { newConnectorSchema } from '@muster/domain/connectors/connector';
import { newObjectTypeSchema } from '@muster/domain/objectTypes/objectType';
import { toLatLng } from '@muster/domain/geometry/distance';
import type { Transaction } from '@muster/server/database/transaction';
import { requireAdmin } from '@muster/server/modules/auth/permissions';
import { createConnector } from '@muster/server/modules/connectors/service';
import { createObjectType } from '@muster/server/modules/objectTypes/service';
import type { z } from 'zod';
import { demoFeedUrl } from '../server/demoFeeds';
import type { AccountKey } from './accounts';
import { atBlock } from './grid';
import type { Scene } from './scene';
import { sharedWith } from './sharing';

interface DemoFeed extends Partial<z.input<typeof newConnectorSchema>> {
  admin: AccountKey;
  type?: z.input<typeof newObjectTypeSchema>;
}

const text = (title: string): { type: 'string'; title: string } => ({ type: 'string', title });

const demoFeeds: Record<string, DemoFeed> = {
  calls: {
    admin: 'fireAdmin',
    name: 'Fire calls',
    kind: 'cad_rms',
    type: {
      name: 'Call for service',
      iconKey: 'siren',
      color: '#B5470F',
      category: 'event',
      fields: { properties: { incidentNumber: text('Call number'), address: text('Address') } },
    },
  },
  drones: { admin: 'fireAdmin', name: 'Fire drones', kind: 'drone' },
  gauges: {
    admin: 'worksAdmin',
    name: 'River gauges',
    kind: 'iot',
    threshold: { value: 10 },
    type: {
      name: 'River gauge',
      iconKey: 'gauge',
      color: '#1B5FA8',
      fields: { properties: { station: text('Station') } },
    },
  },
  fleet: { admin: 'worksAdmin', name: 'Works fleet', kind: 'vehicle' },
  cameras: {
    admin: 'worksAdmin',
    name: 'Traffic cameras',
    kind: 'camera',
    type: {
      name: 'Traffic camera',
      iconKey: 'security-camera',
      color: '#404E69',
      fields: {
        properties: { id: text('Camera'), inService: { type: 'boolean', title: 'In service' } },
      },
    },
  },
  posts: {
    admin: 'worksAdmin',
    name: '#CedarBend posts',
    kind: 'social',
    format: 'mastodon',
    fieldMap: { place: toLatLng(atBlock(-6.5, 5.5)) },
    type: {
      name: 'Social post',
      iconKey: 'flag',
      color: '#6B3FA0',
      category: 'event',
      fields: { properties: { author: text('Author') } },
    },
  },
  gunshots: {
    admin: 'policeAdmin',
    name: 'Gunshot detection',
    kind: 'gunshot',
    type: {
      name: 'Gunshot',
      iconKey: 'crosshair',
      color: '#B3261E',
      category: 'hazard',
      hazardRadiusM: 150,
      hazardAdvice: 'Stage outside the zone until Police clear it.',
      fields: { properties: { id: text('Detection') } },
    },
  },
};

/** Each connector's first poll, which follows at once, fills the map. */
export async function seedFeeds(tx: Transaction, { people, context }: Scene): Promise<void> {
  const city = sharedWith(
    people.fireAdmin,
    people.policeAdmin,
    people.worksAdmin,
    people.utilitiesAdmin,
  );
  for (const [name, { admin: adminKey, type, ...settings }] of Object.entries(demoFeeds)) {
    const admin = requireAdmin(people[adminKey]);
    const madeType = type && (await createObjectType(tx, admin, newObjectTypeSchema.parse(type)));
    const input = newConnectorSchema.parse({
      format: 'json',
      endpoint: demoFeedUrl(context, name),
      typeId: madeType?.id ?? null,
      ...city,
      ...settings,
    });
    await createConnector(tx, admin, input, context.settings.SECRET_KEY);
  }
}
