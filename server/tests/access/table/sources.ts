import { vi } from 'vitest';
import { formWith } from '../../../../dev/testing/uploads';
import { about, SECRET, sending } from '../support/scene';
import { OK } from '../support/send';

/** What the stage's feed serves. */
export const FEED_RECORDS = [{ id: 1, title: SECRET, value: 7.5, lat: 40.81, lng: -96.7 }];

const PATIENTLY = { timeout: 45_000, interval: 100 };

const aCsv = () => formWith(`name,lat,lng\n${SECRET},40.81,-96.7\n${SECRET},,`, 'hydrants.csv');

const aFile = (fire) => fire.add('/import-files', aCsv());
const usingAFile = (fire) => about(aFile, { typeId: fire.types.hydrant.id })(fire);

function importing({ types }) {
  const body = aCsv();
  body.append('typeId', types.hydrant.id);
  return { body };
}

async function anImport(fire) {
  const id = await fire.add('/imports', importing(fire).body);
  const isDone = async () => (await fire.admin.get(`/imports/${id}`)).state === 'done';
  await vi.waitUntil(isDone, PATIENTLY);
  return id;
}

function connecting({ types, feedUrl }) {
  const feed = { kind: 'cad_rms', format: 'json', endpoint: feedUrl, pollSec: 3600 };
  return { body: { ...feed, name: 'County CAD', typeId: types.hydrant.id } };
}

function aConnector(fire) {
  const credentials = { secret: SECRET };
  return fire.add('/connectors', { ...connecting(fire).body, name: SECRET, credentials });
}

async function aSensor(fire) {
  const id = await fire.add('/connectors', { ...connecting(fire).body, kind: 'iot' });
  async function findSensor() {
    const { items } = await fire.admin.get('/objects?limit=5000');
    return items.find(({ connectorId }) => connectorId === id);
  }
  return fire.keep(await vi.waitUntil(findSensor, PATIENTLY)).id;
}

async function testingWithSavedCredentials(fire) {
  const { body } = connecting(fire);
  return { body: { ...body, kind: 'vehicle', typeId: null, id: await aConnector(fire) } };
}

export const sourceRows = [
  ['GET /coordinate-systems', 401, 403, OK, () => ({ query: { search: '32614' } })],
  ['GET /time-zones', 401, OK, OK],
  ['POST /import-files', 401, 403, OK, sending(aCsv())],
  ['POST /import-files/:id/preview', 401, 403, 404, usingAFile],
  ['GET /imports', 401, 403, OK, about(anImport)],
  ['GET /imports/:id', 401, 403, 404, about(anImport)],
  ['GET /imports/:id/refusals', 401, 403, 404, about(anImport)],
  ['POST /imports/:id/undo', 401, 403, 404, about(anImport)],
  ['POST /import-files/:id/imports', 401, 403, 404, usingAFile],
  ['POST /imports', 401, 403, 400, importing],

  ['GET /connectors', 401, 403, OK, about(aConnector)],
  ['POST /connectors/test', 401, 403, 404, testingWithSavedCredentials],
  ['GET /connectors/:id', 401, 404, 404, about(aConnector)],
  ['PATCH /connectors/:id', 401, 404, 404, about(aConnector, { paused: true })],
  ['POST /connectors/:id/sync', 401, 404, 404, about(aConnector)],
  ['DELETE /connectors/:id', 401, 404, 404, about(aConnector)],
  ['GET /objects/:id/readings', 401, 404, 404, about(aSensor)],
  ['POST /connectors', 401, 403, 400, connecting],
];
