import { newObjectTypeSchema } from '@muster/domain/objectTypes/objectType';
import { starterTypes } from '@muster/domain/objectTypes/starterTypes';
import { starterWording } from '@muster/domain/objectTypes/starterWording';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { activeIncident } from '../../../dev/testing/incidents';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function takeStarterSetIn(language) {
  await world.sheriffAdmin.patch('/me', { language });
  const { items } = await world.sheriffAdmin.post('/object-types/starter-set');
  return items;
}

function wordsOf(starterType) {
  const { name, hazardAdvice, fields } = newObjectTypeSchema.parse(starterType);
  const ofFields = Object.values(fields.properties).map((field) => [field.title, field.enum]);
  return [name, hazardAdvice, ...ofFields.flat(2)].filter(Boolean);
}

test('a timeline is exported in its reader’s language', async () => {
  const { path } = await activeIncident(world);
  await world.patrol12.patch('/me', { language: 'es' });

  const csv = await world.patrol12.get(`${path}/timeline.csv`);

  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({ Suceso: 'Incidente abierto' });
});

test('the starter set comes in the admin’s language', async () => {
  expect(await takeStarterSetIn('es')).toContainEqual(
    expect.objectContaining({
      name: 'Amenaza activa',
      hazardAdvice: 'Espere fuera de la zona hasta que la policía la declare segura.',
    }),
  );
});

test('a starter set taken in one language is not added again in another', async () => {
  await takeStarterSetIn('en');

  expect(await takeStarterSetIn('es')).toEqual([]);
});

test('every word of the starter types has its Spanish', () => {
  const words = Object.values(starterTypes).flatMap(wordsOf);

  expect(new Set(Object.keys(starterWording.es))).toEqual(new Set(words));
});
