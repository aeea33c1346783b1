import { GAS_STRIKE_INCIDENT_ID } from '../../dev/town/incidents';
import { capture } from '../support/capture';
import { expect, metresAway, test } from '../support/test';

test.use({ demo: true, locale: 'es-US' });

const SCREENS = [
  { name: 'map', account: 'fireDispatch', route: '/', text: 'Incidentes' },
  { name: 'incidents', account: 'worksDispatch', route: '/incidents', text: '4 incidentes' },
  {
    name: 'incident',
    account: 'fireDispatch',
    route: `/incidents/${GAS_STRIKE_INCIDENT_ID}`,
    text: 'Bitácora',
  },
  { name: 'tasks', account: 'engine4', route: '/tasks', text: 'Mías' },
  { name: 'more', account: 'fireAdmin', route: '/more', text: 'Ajustes' },
  { name: 'boards', account: 'engine4', route: '/boards', text: 'Interno' },
  { name: 'settings', account: 'engine4', route: '/settings', text: 'Radio de alerta' },
  { name: 'report', account: 'resident', route: '/reports/new', text: 'Llamar al 911' },
];

for (const { name, account, route, text } of SCREENS) {
  test(`the ${name} screen in Spanish`, async ({ world, openPhone }) => {
    const page = await openPhone(world[account], { route });
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(page, `spanish-${name}`);
  });
}

test('a hazard in Spanish', async ({ world, openPhone }) => {
  const { items } = await world.fireDispatch.get('/objects?limit=5000');
  const { id } = items.find(({ title }) => title === 'Gas main strike');
  const page = await openPhone(world.fireDispatch, { route: `/objects/${id}` });
  await expect(page.getByText(/Zona de peligro de/)).toBeVisible();
  await capture(page, 'spanish-hazard');
});

test('a warning in Spanish', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { position: metresAway(-200, -141) });
  await expect(page.getByText('Usted está en la zona de peligro')).toBeVisible();
  await capture(page, 'spanish-warning');
});
