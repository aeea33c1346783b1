import { afterEach, beforeAll, expect, test } from 'vitest';
import { finishDueJobs } from '../../../dev/testing/jobQueue';
import { assignTask } from '../../../dev/testing/incidents';
import { setUpDeployment } from './support/deployment';
import { addConnector, collect, numbered, queuePushes } from './support/steps';

// More than the server has database connections, or workers for any one kind of job.
const MANY = 40;

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startServer();
});

afterEach(async () => {
  for (const service of [deployment.mail, deployment.gateway, deployment.feed]) service.recover();
  await finishDueJobs(deployment.db);
});

/** This takes a request, a write, a job and a socket. */
async function expectAlertToArrive() {
  const alerts = collect(await server.connect(server.engine4), 'alert:new');
  await assignTask(server);
  await expect.poll(() => alerts).toMatchObject([{ kind: 'task' }]);
}

test('alerts arrive while sign-ins wait for a silent mail server', async () => {
  const { mail } = deployment;
  mail.hang();
  const emails = numbered('resident', MANY).map(
    (name) => `${name.replace(' ', '-')}@cedarbend.test`,
  );
  const signIns = Promise.all(
    emails.map((email) => server.anonymous.post('/auth/request', { email })),
  );
  await expect.poll(mail.waiting).toBe(MANY);

  await expectAlertToArrive();

  mail.recover();
  await expect(signIns, 'None had to time out first').resolves.toHaveLength(MANY);
});

test('alerts arrive while pushes wait for a silent gateway', async () => {
  const { db, gateway } = deployment;
  gateway.hang();
  await queuePushes(db, server.deputy3, numbered('Drill', MANY));
  await expect.poll(gateway.waiting).toBeGreaterThanOrEqual(10);

  await expectAlertToArrive();

  expect(server.log(), 'None had to time out first').not.toContain('Failed task');
});

test('alerts and their pushes arrive while polls wait for silent feeds', async () => {
  const { feed, gateway } = deployment;
  await server.engine4.post('/devices', { token: 'phone', platform: 'android' });
  feed.hang();
  for (const name of numbered('Feed', MANY)) await addConnector(server, feed, { name });
  await expect.poll(feed.waiting).toBeGreaterThanOrEqual(10);
  const pushesBefore = gateway.titles().length;

  await expectAlertToArrive();

  await expect.poll(gateway.titles).toHaveLength(pushesBefore + 1);
  const { items } = await server.fireAdmin.get('/connectors');
  expect(
    items.filter(({ lastError }) => lastError),
    'None had to time out first',
  ).toEqual([]);
});

test('a sign-in is told when the mail server never answers', async () => {
  deployment.mail.hang();

  const asking = server.anonymous.post('/auth/request', { email: server.engine4.email });

  await expect(asking).rejects.toMatchObject({
    status: 503,
    message: 'The code could not be mailed. Try again shortly.',
  });
});
