import { addEmptyOrganization } from '../../dev/testing/newOrganization';
import { capture } from '../support/capture';
import { DEVICES } from '../support/devices';
import { press } from '../support/press';
import { addGasLeak, expect, metresAway, test } from '../support/test';
import { visit } from '../support/visit';

const LONGEST_TITLE =
  'High-pressure gas main struck by an excavator outside the Cedar Bend Consolidated Elementary School, by the north doors';

test('empty lists', async ({ world, openPhone }) => {
  const page = await openPhone(await addEmptyOrganization(world), { route: '/incidents' });
  await expect(page.getByText('No incidents')).toBeVisible();
  await capture(page, 'empty-incidents');

  const routes = ['tasks', 'alerts', 'boards', 'video', 'reports', 'public-alerts', 'nearby'];
  for (const route of [...routes, 'incidents/closed', 'chat/closed', 'admin/imports']) {
    await visit(page, `/${route}`);
    await capture(page, `empty-${route.replace('/', '-')}`);
  }

  await visit(page, '/nowhere');
  await capture(page, 'not-found');
});

test('loading, failed and offline', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireAdmin, { route: '/admin' });
  let giveUp;
  const waiting = new Promise((resolve) => (giveUp = resolve));
  await page.route(`${world.url}/audit*`, (route) => waiting.then(() => route.abort()));
  await press(page, /^Audit log/);
  await capture(page, 'loading');

  giveUp();
  await expect(page.getByText('Try again', { exact: true })).toBeVisible();
  await capture(page, 'failed');

  await page.context().setOffline(true);
  await visit(page, '/tasks/new');
  await page.getByLabel('Title', { exact: true }).fill('Check the basements for gas');
  await capture(page, 'offline-form');

  await press(page, 'Save task');
  await expect(page.getByText('Save task')).toBeHidden();
  await visit(page, '/sync');
  await capture(page, 'offline-sync');
});

test('a link that is meant for another role', async ({ world, openPhone }) => {
  const { id } = await addGasLeak(world, { visibility: 'public' });
  const page = await openPhone(world.resident, { route: `/objects/${id}/history`, position: null });
  await expect(page.getByText('Go back')).toBeVisible();
  await capture(page, 'refused');
});

test.describe('on a small phone', () => {
  test.use({ device: DEVICES.small });

  test('the longest titles, and the map offline', async ({ world, openPhone }) => {
    const { fireDispatch } = world;
    const title = LONGEST_TITLE;
    const hazard = await addGasLeak(world, { title });
    const incident = await fireDispatch.post('/incidents', {
      title,
      severity: 1,
      objectIds: [hazard.id],
      ...metresAway(90),
    });
    const task = await fireDispatch.post('/tasks', {
      title,
      incidentId: incident.id,
      assigneeId: fireDispatch.id,
    });
    const page = await openPhone(fireDispatch, { route: '/tasks', position: metresAway(200) });
    await expect(page.getByText('You are in the danger zone')).toBeVisible();
    await capture(page, 'long-warning');

    await press(page, 'Acknowledge');
    await capture(page, 'long-tasks');

    const routes = {
      task: `/tasks/${task.id}`,
      incident: `/incidents/${incident.id}`,
      chat: `/chat/${incident.id}`,
      object: `/objects/${hazard.id}`,
    };
    for (const [name, route] of Object.entries(routes)) {
      await visit(page, route);
      await capture(page, `long-${name}`);
    }

    await press(page, 'Show on the map');
    await capture(page, 'long-sheet');

    await press(page, 'Close');
    await page.context().setOffline(true);
    await expect(page.getByText(/^Offline/).last()).toBeAttached();
    await capture(page, 'offline-map');
  });
});
