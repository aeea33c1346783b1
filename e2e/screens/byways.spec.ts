import { GAS_STRIKE_INCIDENT_ID } from '../../dev/town/incidents';
import { capture } from '../support/capture';
import { expect, test } from '../support/test';
import { visit } from '../support/visit';

// The screens that no feature's own story passes through.

test.use({ demo: true });

async function captureEach(page, routes: Record<string, string>) {
  for (const [name, route] of Object.entries(routes)) {
    await visit(page, route);
    await capture(page, name);
  }
}

test('a dispatcher’s', async ({ world, openPhone }) => {
  const { items: tasks } = await world.fireDispatch.get('/tasks');
  const task = tasks.find(({ title }) => title === 'Walk through the school');
  const page = await openPhone(world.fireDispatch, { route: '/more' });
  await expect(page.getByText(/new posts/)).toBeVisible();
  await capture(page, 'more-dispatcher');

  await captureEach(page, {
    'incident-tasks': `/incidents/${GAS_STRIKE_INCIDENT_ID}?tab=tasks`,
    'incident-edit': `/incidents/${GAS_STRIKE_INCIDENT_ID}/edit`,
    'task-edit': `/tasks/${task.id}/edit`,
    'object-notes': `/objects/${task.objectId}/notes`,
    'chat-start': `/chat/start?objectId=${task.objectId}`,
  });
});

test('an admin’s', async ({ world, openPhone }) => {
  const { items: connectors } = await world.worksAdmin.get('/connectors');
  const { id } = connectors.find(({ name }) => name === 'River gauges');
  const { items: alerts } = await world.worksAdmin.get('/public-alerts');
  const page = await openPhone(world.worksAdmin, { route: '/reports' });
  await expect(page.getByText(/bicycle wheel/)).toBeVisible();
  await capture(page, 'reports');

  await captureEach(page, {
    'public-alerts': '/public-alerts',
    'public-alert': `/public-alerts/${alerts[0].id}`,
    'admin-type-new': '/admin/types/new',
    'connector-edit': `/admin/connectors/${id}/edit`,
  });
});

test('a resident’s', async ({ world, openPhone }) => {
  const page = await openPhone(world.resident, { route: '/chat/public' });
  await expect(page.getByText('Road closures')).toBeVisible();
  await capture(page, 'chat-public');

  await captureEach(page, { 'alerts-resident': '/my-alerts', 'more-resident': '/more' });
});
