import { randomUUID } from 'node:crypto';
import { metresAway } from '../../../../dev/testing/builders';
import { fixAt, raiseEmergency, sharePosition } from '../../../../dev/testing/positions';
import { boxAround } from '../../positions/support';
import { about } from '../support/scene';
import { OK } from '../support/send';
import { anObject } from './objects';

const aHazard = (fire) => anObject(fire, { typeId: fire.types.gasLeak.id });

async function sharing({ admin }) {
  await sharePosition(admin);
  return {};
}

async function reporting(fire) {
  await sharing(fire);
  return { body: fixAt(metresAway(0)) };
}

async function watching(fire) {
  await sharing(fire);
  return { body: { bbox: boxAround(2000) }, answeredBy: 'position:frame' };
}

async function beingWarned(fire) {
  await sharing(fire);
  const now = new Date().toISOString();
  const place = { level: 'zone', whereabouts: 'zone', hasLeft: false, isApproximate: false };
  return about(aHazard, { ...place, firedAt: now, soundedAt: now, acknowledgedAt: now })(fire);
}

async function anEmergency(fire, caller?) {
  const { path } = await raiseEmergency(caller ?? (await fire.addResponder()));
  return fire.keep({ id: path.split('/').at(-1) }).id;
}

async function movingOwnEmergency(fire) {
  const body = { raisedAt: new Date().toISOString(), fix: fixAt(metresAway(50)) };
  return { params: { id: await anEmergency(fire, fire.admin) }, body };
}

async function drivingPastAHazard(fire) {
  await aHazard(fire);
  const [from, to] = [metresAway(-900), metresAway(900)].map(({ lat, lng }) => `${lat},${lng}`);
  return { query: { from, to } };
}

export const safetyRows = [
  ['POST /positions', 401, 403, 403, reporting],
  ['GET /positions', 401, OK, OK, sharing],
  ['EMIT position:update', 401, 403, 403, reporting],
  ['EMIT position:watch', 401, 403, OK, watching],
  ['PUT /objects/:id/warning', 401, 404, 404, beingWarned],
  ['GET /objects/:id/reach', 401, 404, 404, about(aHazard)],
  ['POST /alerts/read', 401, OK, OK, () => ({ body: { alertIds: [randomUUID()] } })],
  ['PUT /emergencies/:id', 401, 403, 409, movingOwnEmergency],
  ['DELETE /emergencies/:id', 401, 404, 404, about(anEmergency)],
  ['POST /emergencies/:id/acknowledgements', 401, 404, 404, about(anEmergency)],
  ['GET /route', 401, OK, OK, drivingPastAHazard],
];
