import { capture } from '../support/capture';
import { DEVICES } from '../support/devices';
import { press } from '../support/press';
import { expect, metresAway, test } from '../support/test';

const IN_THE_DANGER_ZONE = metresAway(-200, -141);

const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

async function openHydrant(page) {
  await press(page, 'Search the map');
  await page.getByRole('textbox', { name: 'Search the map' }).fill('hydrant 018');
  await press(page, /Hydrant H-0186/);
}

for (const size of ['small', 'tablet']) {
  test.describe(`on a ${size} screen`, () => {
    test.use({ demo: true, device: DEVICES[size] });

    test('a dispatcher’s main screens', async ({ world, openPhone }) => {
      await world.fireDispatch.patch('/me', { alertRadiusM: 500 });
      const page = await openPhone(world.fireDispatch, { position: IN_THE_DANGER_ZONE });
      await expect(page.getByText('You are in the danger zone')).toBeVisible();
      await capture(page, `${size}-warning`);

      await press(page, 'Acknowledge');
      await capture(page, `${size}-map`);

      await openHydrant(page);
      await capture(page, `${size}-object`);
      await press(page, 'Close');

      await openTab(page, 'More');
      await capture(page, `${size}-more`);

      await openTab(page, 'Incidents');
      await capture(page, `${size}-incidents`);

      await press(page, /Gas main strike on Mill Street/);
      await capture(page, `${size}-incident`);

      await press(page, 'Chat');
      await capture(page, `${size}-chat`);
    });

    test('a responder’s map and tasks', async ({ world, openPhone }) => {
      const page = await openPhone(world.engine4, { position: null });
      await expect(page.getByText(/^Location is off/)).toBeVisible();
      await page.waitForFunction(() => window.musterMap?.hasImage('muster-hazard'));
      await capture(page, `${size}-responder-map`);

      await openHydrant(page);
      await capture(page, `${size}-responder-object`);

      await openTab(page, 'Tasks');
      await capture(page, `${size}-tasks`);
    });

    test('signing in, and a resident’s map', async ({ world, openPhone }) => {
      const visitor = await openPhone();
      await expect(visitor.getByLabel('Email', { exact: true })).toBeVisible();
      await capture(visitor, `${size}-sign-in`);

      await world.resident.patch('/me', { alertRadiusM: 100 });
      const page = await openPhone(world.resident, { position: metresAway(230, -380) });
      await expect(page.getByText(/Boil tap water/)).toBeVisible();
      await capture(page, `${size}-resident-map`);
    });
  });
}
