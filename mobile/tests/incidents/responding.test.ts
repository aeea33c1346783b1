import { rollCallRecords } from '@muster/domain/incidents/rollCall';
import { MINUTE_MS } from '@muster/domain/time';
import { screen, waitFor } from '@testing-library/react-native';
import { activeIncident, assignTask, timelineOf } from '../../../dev/testing/incidents';
import { fillIn, tap } from '../support/gestures';
import { openApp, runApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a task is started and finished offline, one tap each', async () => {
  const { task } = await activeIncident(world);
  const phone = await openApp(world, world.patrol12, '/tasks');
  await phone.goOffline();

  await tap('Start');
  await tap('Finish');
  expect(await screen.findByText('Pending')).toBeVisible();
  await phone.reconnect();

  expect((await world.fireDispatch.get(`/tasks/${task.id}`)).state).toBe('done');
});

test('a move of a task that was cancelled meanwhile rolls back with the reason', async () => {
  const { task } = await activeIncident(world);
  const phone = await openApp(world, world.patrol12, '/tasks');
  await phone.goOffline();
  await tap('Start');
  await world.fireDispatch.patch(`/tasks/${task.id}`, { state: 'cancelled' });

  await phone.reconnect();

  expect(await screen.findByText(/This task was cancelled/)).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeVisible();
});

test('a task past its due time is marked overdue', async () => {
  await assignTask(world, { dueAt: new Date(Date.now() - 90 * MINUTE_MS).toISOString() });

  await openApp(world, world.engine4, '/tasks');

  expect(await screen.findByText('1 h overdue')).toBeVisible();
});

test('a colleague’s task is listed under the department, not under mine', async () => {
  await assignTask(world);
  await openApp(world, world.ladder2, '/tasks');
  await screen.findByText('You have no tasks');

  await tap('Department');

  expect(await screen.findByText('Close Mill Street')).toBeVisible();
});

test('a responder adds a task for themselves offline', async () => {
  const phone = await openApp(world, world.engine4, '/tasks');
  await phone.goOffline();

  await tap('New task');
  await fillIn('Title', 'Refuel');
  await tap('Save task');
  await screen.findByText('Pending');
  await phone.reconnect();

  expect((await world.fireDispatch.get('/tasks')).items).toMatchObject([
    { title: 'Refuel', assigneeId: world.engine4.id },
  ]);
});

test('the timeline is readable after a restart without a network', async () => {
  const { path } = await activeIncident(world);
  const phone = await runApp(world, world.patrol12);
  await phone.goOffline();
  await phone.kill();

  await phone.launch(path);
  await tap('Timeline');

  expect(await screen.findByText('Assigned to Patrol 12: Close Mill Street')).toBeVisible();
});

test('a note written offline is pending, and joins the timeline on reconnecting', async () => {
  const { id, path } = await activeIncident(world);
  const phone = await openApp(world, world.patrol12, `${path}?tab=timeline`);
  await phone.goOffline();

  await tap('Add note');
  await fillIn('Note', 'Barriers are up.');
  await tap('Save note');
  expect(await screen.findByText('Pending')).toBeVisible();
  await phone.reconnect();

  expect((await timelineOf(world.engine4, id)).at(-1).subject).toBe('Barriers are up.');
});

test('a note that was not saved outlasts the app', async () => {
  const timeline = `${(await activeIncident(world)).path}?tab=timeline`;
  const phone = await openApp(world, world.patrol12, timeline);
  await tap('Add note');
  await fillIn('Note', 'Barriers are');

  await phone.kill();
  await phone.launch(timeline);
  await tap('Add note');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Barriers are');
});

test('the timeline goes to the share sheet as CSV', async () => {
  const { path } = await activeIncident(world);
  const { device } = await openApp(world, world.patrol12, `${path}?tab=timeline`);

  await tap('Export CSV');

  await waitFor(() => expect(device.files.shared).toHaveLength(1));
  expect(device.files.shared[0].text).toContain('Task assigned,Close Mill Street,Patrol 12');
});

test('a roll call is answered in one tap from another screen', async () => {
  const { path } = await activeIncident(world);
  const commander = (await runApp(world, world.fireDispatch)).services.records;
  await openApp(world, world.patrol12, '/more');
  await world.fireDispatch.post(`${path}/roll-calls`);

  await tap('I’m OK');

  await waitFor(() =>
    expect(commander.all(rollCallRecords)).toMatchObject([{ answers: [{ status: 'ok' }] }]),
  );
  expect(screen.queryByRole('button', { name: 'I’m OK' })).toBeNull();
});

test('a call for help made offline says so until it has been sent', async () => {
  const { id, path } = await activeIncident(world);
  await world.fireDispatch.post(`${path}/roll-calls`);
  const phone = await openApp(world, world.patrol12, '/more');
  await phone.goOffline();

  await tap('Need help');
  expect(await screen.findByText(/has not been sent yet/)).toBeVisible();
  await phone.reconnect();

  expect(screen.queryByText(/has not been sent yet/)).toBeNull();
  expect((await timelineOf(world.engine4, id)).at(-1).kind).toBe('roll_call_help');
});

test('the screen stays awake from joining an active incident until it is resolved', async () => {
  const { path } = await activeIncident(world);
  const { keepAwake } = (await openApp(world, world.patrol7, path)).device;
  expect(keepAwake.isAwake()).toBe(false);

  await tap('Join');
  await waitFor(() => expect(keepAwake.isAwake()).toBe(true));

  await world.fireDispatch.patch(path, { state: 'resolved' });
  await waitFor(() => expect(keepAwake.isAwake()).toBe(false));
});

test('someone who was taken off an incident is not offered to join it', async () => {
  const { path } = await activeIncident(world);
  await world.fireDispatch.delete(`${path}/participants/${world.patrol12.id}`);

  await openApp(world, world.patrol12, path);

  await screen.findByRole('button', { name: 'Add task' });
  expect(screen.queryByRole('button', { name: /^(Join|More actions)$/ })).toBeNull();
});

test('a department that is taken off an incident is left with its outline at once', async () => {
  const { path } = await activeIncident(world);
  await openApp(world, world.patrol12, path);
  await screen.findByText('Close Mill Street');

  await world.fireDispatch.delete(`${path}/departments/${world.patrol12.departmentId}`);

  expect(await screen.findByText('Your department is not on this incident')).toBeVisible();
  expect(screen.queryByText('Close Mill Street')).toBeNull();
});
