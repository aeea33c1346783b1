import { limits } from '@muster/domain/limits';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { agreeWithSheriff } from '../../../dev/testing/agreements';
import { activeIncident, assignTask, openIncident } from '../../../dev/testing/incidents';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { addGasLeak, addHydrant, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();

const listedTitles = () =>
  screen.queryAllByText(/^(Pothole|Gas leak|Crash)$/).map(({ props }) => props.children);

function expectOnServer(path, fields) {
  return waitFor(async () => expect(await world.fireDispatch.get(path)).toMatchObject(fields));
}

async function saveWith(button) {
  await tap(button);
  await screen.findByRole('tab', { name: 'Overview' });
}

describe('the list', () => {
  beforeEach(async () => {
    await openIncident(world, { title: 'Pothole', severity: 4 });
    await openIncident(world, { title: 'Gas leak', severity: 1 });
    const crash = await openIncident(world, { title: 'Crash', severity: 2 });
    await assignTask(world, { incidentId: crash.id, assigneeId: null });
    await openApp(world, world.fireDispatch, '/incidents');
  });

  test('starts with the most severe incident', async () => {
    await waitFor(() => expect(listedTitles()).toEqual(['Gas leak', 'Crash', 'Pothole']));
  });

  test('finds an incident by its number', async () => {
    await fillIn('Search by title or number', '0001');

    await waitFor(() => expect(listedTitles()).toEqual(['Pothole']));
  });

  test('narrows to incidents with unassigned tasks', async () => {
    await tap('Filter');
    await tap('Has unassigned tasks');
    await tap('Done');

    await waitFor(() => expect(listedTitles()).toEqual(['Crash']));
  });
});

describe('a new incident', () => {
  async function startFrom(object) {
    await openApp(world, world.fireDispatch, `/objects/${object.id}`);
    await tap('More actions');
    await tap(/^New incident/);
  }

  test('takes the title of an object that every department sees, and links it', async () => {
    const hazard = await addGasLeak(world, { visibility: 'public' });
    await startFrom(hazard);

    await saveWith('Create incident');

    await expectOnServer('/incidents', {
      items: [{ title: hazard.title, objectIds: [hazard.id] }],
    });
  });

  test('takes no title from an object that one department cannot see', async () => {
    await startFrom(await addGasLeak(world));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('that is saved again after a lost answer takes what was changed meanwhile', async () => {
    const { lat, lng } = metresAway(0);
    const phone = await openApp(world, world.fireDispatch, `/incidents/new?lat=${lat}&lng=${lng}`);
    await fillIn('Title', 'Crash');
    phone.link.loseAnswerTo('POST /incidents');
    await tap('Create incident');
    await screen.findByText(/did not answer/);

    await tap(/Critical/);
    await tap('Police');
    await saveWith('Create incident');

    const departmentIds = [world.fireDispatch.departmentId, world.patrol12.departmentId];
    await expectOnServer('/incidents', { items: [{ severity: 1, departmentIds }] });
  });

  test('lies where the map was pressed and held', async () => {
    const phone = await openApp(world, world.fireDispatch);

    await phone.device.map.longPress(metresAway(250));
    await tap(/incident$/i);
    await fillIn('Title', 'Crash');
    await saveWith('Create incident');

    await expectOnServer('/incidents', { items: [metresAway(250)] });
  });
});

test('resolving offers to cancel open tasks and clear live hazards', async () => {
  const hazard = await addGasLeak(world);
  const { path, task } = await activeIncident(world, { objectIds: [hazard.id] });
  await openApp(world, world.fireDispatch, path);

  await tap('Resolve');
  await tap('Cancel the open task');
  await tap('Clear Gas main strike');
  await tap('Resolve');

  expect(await screen.findByText('Resolved')).toBeVisible();
  await expectOnServer(`/tasks/${task.id}`, { state: 'cancelled' });
  await expectOnServer(`/objects/${hazard.id}`, { isHazard: false });
});

test('an open incident is dismissed with a reason', async () => {
  const { id } = await openIncident(world);
  await openApp(world, world.fireDispatch, `/incidents/${id}`);

  await tap('Dismiss');
  await tap('Duplicate');
  await tap('Dismiss');

  expect(await screen.findByText(/^Dismissed: Duplicate/)).toBeVisible();
});

test('a resolved incident is reopened in one tap', async () => {
  const { path } = await activeIncident(world);
  await world.fireDispatch.patch(path, { state: 'resolved' });
  await openApp(world, world.policeDispatch, path);

  await tap('Reopen');

  expect(await screen.findByText('Active')).toBeVisible();
});

test('an edit keeps what another dispatcher changed meanwhile', async () => {
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, path);
  await tap('More actions');
  await tap('Edit incident');
  await world.policeDispatch.patch(path, { severity: 3 });

  await fillIn('Title', 'Gas leak contained');
  await saveWith('Save');

  await expectOnServer(path, { title: 'Gas leak contained', severity: 3 });
});

test('an object is linked unshared, and then shared with the incident in one step', async () => {
  const hydrant = await addHydrant(world);
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, path);
  await tap('Link an object');
  await tap(/Hydrant H-1/);
  await screen.findByText('Police cannot see this.');

  await tap('Share');
  await tap('Share');

  await expectOnServer(`/objects/${hydrant.id}`, { sharedWith: [world.patrol12.departmentId] });
});

test('another jurisdiction is brought in under an agreement', async () => {
  await agreeWithSheriff(world);
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, `${path}?tab=people`);

  await tap('Departments');
  await tap('Sheriff (Prairie County)');

  await expectOnServer(path, {
    departmentIds: expect.arrayContaining([world.deputy3.departmentId]),
  });
});

test('command is given to another participant', async () => {
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, `${path}?tab=people`);

  await tap(/Patrol 12/);
  await tap('Give command');

  expect(await screen.findByText('Commander · Police')).toBeVisible();
});

test('the assignee picker shows department, distance and open tasks', async () => {
  const { id } = await activeIncident(world);
  await world.patrol12.patch('/me', { shareLocation: true });
  await world.patrol12.post('/positions', {
    ...metresAway(400),
    accuracyM: 5,
    recordedAt: new Date().toISOString(),
  });
  await openApp(world, world.fireDispatch, `/tasks/new?incidentId=${id}`);

  await tap('Assignee');

  expect(await screen.findByText('Police · 400 m away · 1 open task')).toBeVisible();
});

test('a task is reassigned from its screen', async () => {
  const { task } = await activeIncident(world);
  await openApp(world, world.fireDispatch, `/tasks/${task.id}`);

  await tap('Reassign');
  await tap('Gas crew 2');

  await expectOnServer(`/tasks/${task.id}`, { assigneeId: world.gasCrew2.id });
});

test('an edit of a task keeps a link that its editor cannot see', async () => {
  const hydrant = await addHydrant(world);
  const { id } = await activeIncident(world);
  const task = await assignTask(world, { incidentId: id, objectId: hydrant.id });
  await openApp(world, world.policeDispatch, `/tasks/${task.id}`);
  await tap('More actions');
  await tap('Edit task');

  await tap('In 1 h');
  await tap('Save task');

  await expectOnServer(`/tasks/${task.id}`, { dueAt: expect.any(String), objectId: hydrant.id });
});

test('the commander sees who has not answered the roll call', async () => {
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, path);

  await tap('Roll call');
  await tap('Start roll call');

  await screen.findByText(/^Roll call at/);
  expect(screen.getByRole('button', { name: /Patrol 12/ })).toHaveTextContent(/No answer/);
});

test('a link to an incident’s people turns to them while it is already open', async () => {
  const { path } = await activeIncident(world);
  await openApp(world, world.fireDispatch, path);

  await act(async () => router.navigate(`${path}?tab=people`));

  expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
});

test('an incident that phones no longer keep opens from the closed list', async () => {
  const { path } = await activeIncident(world);
  for (const state of ['resolved', 'closed']) await world.fireDispatch.patch(path, { state });
  await world.passTime(limits.finishedWorkOnPhoneMs);
  await openApp(world, world.fireDispatch, '/incidents');

  await tap('Closed incidents');
  await tap(/Gas main strike/);
  await tap('Timeline');

  expect(await screen.findByText('Incident closed')).toBeVisible();
});
