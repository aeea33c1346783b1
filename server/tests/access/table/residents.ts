import { HOUR_MS } from '@muster/domain/time';
import { metresAway } from '../../../../dev/testing/builders';
import { area } from '../../../../dev/town/shapes';
import { about } from '../support/scene';
import { OK } from '../support/send';

async function reporting(fire) {
  const body = { typeId: fire.types.downedWire.id, ...metresAway(0) };
  return { by: await fire.addResident(), body };
}

// A report is public. The secret is who made it.
async function aReport(fire) {
  const { by, body } = await reporting(fire);
  return { by, params: { id: (await by.post('/reports', body)).id } };
}

async function deciding(fire) {
  const { params } = await aReport(fire);
  return { by: fire.server.utilitiesDispatch, params, body: { action: 'verify' } };
}

function alerting() {
  const text = { title: 'Boil tap water', message: 'For one minute.' };
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  return { body: { ...text, area: area(2, -2, 6, 2), expiresAt } };
}

const aPublicAlert = async ({ admin }) => (await admin.post('/public-alerts', alerting().body)).id;

export const residentRows = [
  ['GET /reports', 401, OK, OK, aReport],
  ['POST /reports', 401, OK, 403, reporting],
  ['GET /reports/:id', 401, 404, 404, aReport],
  ['POST /reports/:id/decisions', 401, 403, 403, deciding],
  ['GET /public-alerts', 401, OK, OK, about(aPublicAlert)],
  ['POST /public-alerts', 401, 403, OK, alerting],
  ['GET /public-alerts/:id', 401, OK, 404, about(aPublicAlert)],
  ['DELETE /public-alerts/:id', 401, 403, 404, about(aPublicAlert)],
];
