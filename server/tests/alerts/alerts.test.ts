import { alertRecords } from '@muster/domain/alerts/alert';
import { audience } from '@muster/domain/sync/audience';
import { DAY_MS } from '@muster/domain/time';
import { expect, test } from 'vitest';
import { pruneAlerts } from '../../src/modules/alerts/service';
import { copyOf } from '../support/feed';
import { addGasLeak, setUpWorld } from '../support/world';
import { alertsOf, alertTitlesOf, pushTitlesOf } from '../warnings/support';
import { raise } from './support';

const world = setUpWorld();
const departmentOf = ({ departmentId }) => audience.department(departmentId);

test('an alert is pushed to each member of its audiences, once', async () => {
  const { orgId, departmentId } = world.sheriffAdmin;
  await raise(world, { to: [audience.community(orgId), audience.admins(departmentId)] });

  const { pushes } = await world.recordings();
  const userIds = pushes.map(({ userId }) => userId);
  expect(userIds.sort()).toEqual([world.sheriffAdmin.id, world.deputy3.id].sort());
});

test('an alert is listed for its audiences alone', async () => {
  await raise(world);

  expect(await alertTitlesOf(world.engine4)).toEqual(['Road closed']);
  expect(await alertTitlesOf(world.ladder2)).toEqual([]);
});

test('an alert is worded in its reader’s language', async () => {
  await world.engine4.patch('/me', { language: 'es' });

  await raise(world);

  expect(await alertTitlesOf(world.engine4)).toEqual(['Calle cerrada']);
  expect(await pushTitlesOf(world, world.engine4)).toEqual(['Calle cerrada']);
});

test('an open socket hears of an alert', async () => {
  const socket = await world.connect(world.engine4);
  const heard = new Promise((resolve) => socket.once('alert:new', resolve));

  await raise(world);

  expect(await heard).toMatchObject({ kind: 'notice', title: 'Road closed' });
});

test('alerts are paged newest first', async () => {
  for (const title of ['First', 'Second', 'Third']) await raise(world, { title });

  const page = await world.engine4.get('/alerts?limit=2');
  const rest = await world.engine4.get(`/alerts?cursor=${page.nextCursor}`);

  expect(page.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
  expect(rest).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

test('reading an alert marks it for that reader only', async () => {
  await raise(world, { to: [departmentOf(world.engine4)] });
  const [{ id }] = await alertsOf(world.engine4);

  await world.engine4.post('/alerts/read', { alertIds: [id] });

  expect(await alertsOf(world.engine4)).toMatchObject([{ readBy: [world.engine4.id] }]);
  expect(await alertsOf(world.ladder2)).toMatchObject([{ readBy: [] }]);
});

test('an alert is withdrawn from a department that loses its subject', async () => {
  const { id } = await addGasLeak(world);
  await raise(world, { refId: id, to: [world.engine4, world.patrol12].map(departmentOf) });

  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  expect(await copyOf(world.patrol12, alertRecords)).toEqual([]);
  expect(await copyOf(world.engine4, alertRecords)).toHaveLength(1);
});

test('an alert goes with its deleted subject', async () => {
  const { id } = await addGasLeak(world);
  await raise(world, { refId: id });

  await world.fireDispatch.delete(`/objects/${id}`);

  expect(await alertsOf(world.engine4)).toEqual([]);
});

test('an alert is removed after a week', async () => {
  await raise(world);
  await world.passTime(8 * DAY_MS);

  await world.server.context.db.transaction(pruneAlerts);

  expect(await alertsOf(world.engine4)).toEqual([]);
  expect(await copyOf(world.engine4, alertRecords)).toEqual([]);
});
