import { objectRecords } from '@muster/domain/objects/mapObject';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpDeployment } from './support/deployment';
import { createPhone } from './support/phone';
import { aHydrant, numbered } from './support/steps';

const PHONES = numbered('Phone', 20);
const KILL_AFTER_ANSWERS = [50, 110, 170];

// Each label goes on one object and one message, which makes 240 writes.
const labelsOf = (phone) => numbered(`${phone}, write`, 6);
const ALL_LABELS = PHONES.flatMap(labelsOf).sort();

const deployment = setUpDeployment();
let nextServer, phones;
let answers = 0;

async function killAndRestart(server) {
  await server.kill();
  return deployment.startServer();
}

async function countAnswer() {
  answers += 1;
  if (KILL_AFTER_ANSWERS.includes(answers)) nextServer = killAndRestart(await nextServer);
}

async function writeEverything(name) {
  const town = await nextServer;
  const phone = createPhone('engine4', () => nextServer);
  for (const label of labelsOf(name)) {
    await phone.post('/objects', aHydrant(town, { title: label })).then(countAnswer);
    await phone.say(town.engine4.departmentId, label).then(countAnswer);
  }
  return phone;
}

const sortedTitles = (objects) => objects.map(({ title }) => title).sort();

describe('after three kills amid the writes of 20 phones', () => {
  beforeAll(async () => {
    nextServer = deployment.startServer();
    phones = await Promise.all(PHONES.map(writeEverything));
  });

  test('many writes were cut short, and had to be repeated', () => {
    expect(phones.reduce((sum, { repeats }) => sum + repeats, 0)).toBeGreaterThan(PHONES.length);
  });

  test('every object is there exactly once', async () => {
    const { engine4 } = await nextServer;

    expect(sortedTitles((await engine4.get('/objects')).items)).toEqual(ALL_LABELS);
  });

  test('each phone’s messages are there exactly once, in order', async () => {
    const { engine4 } = await nextServer;

    const { items } = await engine4.get(`/channels/${engine4.departmentId}/messages?limit=500`);

    const texts = items.map(({ text }) => text).reverse();
    for (const name of PHONES) {
      expect(texts.filter((text) => text.startsWith(`${name},`))).toEqual(labelsOf(name));
    }
  });

  test('every phone’s copy comes to hold every object', async () => {
    await Promise.all(phones.map((phone) => phone.reconnect()));

    for (const phone of phones) {
      await expect.poll(() => sortedTitles(phone.recordsOf(objectRecords))).toEqual(ALL_LABELS);
    }
  });
});
