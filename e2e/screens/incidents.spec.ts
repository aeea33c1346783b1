import { openIncident } from '../../dev/testing/incidents';
import { raiseEmergency } from '../../dev/testing/positions';
import { GAS_STRIKE_INCIDENT_ID } from '../../dev/town/incidents';
import { capture } from '../support/capture';
import { press } from '../support/press';
import { expect, test } from '../support/test';

test.use({ demo: true });

const GAS_STRIKE = `/incidents/${GAS_STRIKE_INCIDENT_ID}`;

test('the incident list', async ({ world, openPhone }) => {
  const page = await openPhone(world.worksDispatch, { route: '/incidents' });
  await expect(page.getByText('4 incidents')).toBeVisible();
  await capture(page, 'incidents');

  await press(page, 'Filter');
  await capture(page, 'incidents-filter');
  await press(page, 'Done');

  await page.getByRole('tab', { name: 'Map' }).first().click();
  await capture(page, 'incidents-map');

  await press(page, 'New incident');
  await capture(page, 'incident-new-place');
  await page.mouse.click(200, 400);
  await press(page, 'Next');
  await capture(page, 'incident-new-details');
});

test('an incident', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: GAS_STRIKE });
  await expect(page.getByText('Close valve V-17')).toBeVisible();
  await capture(page, 'incident');

  await page.getByText('Close valve V-17').hover();
  await page.mouse.wheel(0, 900);
  await capture(page, 'incident-objects');
  await press(page, 'Resolve');
  await capture(page, 'incident-resolve');
  await press(page, 'Close');

  await press(page, 'Timeline', 'tab');
  await capture(page, 'incident-timeline');
  await press(page, 'Add note');
  await capture(page, 'incident-note');
});

test('the end of an incident', async ({ world, openPhone }) => {
  const { id } = await openIncident(world, { title: 'Smoke on Canal Street' });
  const page = await openPhone(world.fireDispatch, { route: `/incidents/${id}` });
  await press(page, 'Link an object');
  await page.getByLabel('Search objects').fill('theatre');
  await capture(page, 'incident-link');
  await press(page, 'Close');

  await press(page, 'Dismiss');
  await capture(page, 'incident-dismiss');

  await press(page, 'Dismiss');
  await expect(page.getByText(/^Dismissed/)).toBeVisible();
  await capture(page, 'incident-closed');
});

test('another department’s incident', async ({ world, openPhone }) => {
  const page = await openPhone(world.worksDispatch, { route: GAS_STRIKE });
  await expect(page.getByText('Your department is not on this incident')).toBeVisible();
  await capture(page, 'incident-outline');
});

test('a roll call', async ({ world, openPhone }) => {
  const { id } = await world.fireDispatch.post(`${GAS_STRIKE}/roll-calls`);
  await world.gasCrew2.put(`${GAS_STRIKE}/roll-calls/${id}/answer`, { status: 'help' });
  await world.patrol12.put(`${GAS_STRIKE}/roll-calls/${id}/answer`, { status: 'ok' });

  const commander = await openPhone(world.fireDispatch, {
    route: `${GAS_STRIKE}?tab=people`,
  });
  await expect(commander.getByText(/^Roll call at/)).toBeVisible();
  await capture(commander, 'incident-people');
  await press(commander, 'Departments');
  await capture(commander, 'incident-departments');

  const crew = await openPhone(world.engine4, { route: '/tasks' });
  await expect(crew.getByRole('alertdialog')).toBeVisible();
  await capture(crew, 'roll-call');
  await press(crew, 'I’m OK');
  await capture(crew, 'tasks');
});

test('a roll call during an emergency', async ({ world, openPhone }) => {
  await raiseEmergency(world.gasCrew2);
  await world.fireDispatch.post(`${GAS_STRIKE}/roll-calls`);

  const page = await openPhone(world.engine4, { route: '/tasks' });
  await expect(page.getByText('Roll call: are you OK?').first()).toBeVisible();
  await capture(page, 'roll-call-emergency');
  await press(page, 'I’m OK');
});

test('a task', async ({ world, openPhone }) => {
  const page = await openPhone(world.fireDispatch, { route: GAS_STRIKE });
  await page.getByText('Close valve V-17').click();
  await capture(page, 'task');
  await press(page, 'Reassign');
  await capture(page, 'task-assignee');

  await page.goto(`/tasks/new?incidentId=${GAS_STRIKE_INCIDENT_ID}`);
  await page.getByLabel('Title', { exact: true }).fill('Check the basements for gas');
  await capture(page, 'task-new');
});
