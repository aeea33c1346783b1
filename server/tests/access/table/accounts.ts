import { formWith } from '../../../../dev/testing/uploads';
import { about, SECRET, sending } from '../support/scene';
import { OK } from '../support/send';

export const ICON =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle cx="4" cy="4" r="3"/></svg>';
const TYPE = { iconKey: 'drop', color: '#2F6FED' };

const aMember = async (fire) => (await fire.addResponder()).id;
const anIcon = async ({ admin }) => (await admin.post('/icons', formWith(ICON))).id;
const aType = (fire) => fire.add('/object-types', { ...TYPE, name: `${SECRET} ${fire.admin.id}` });

async function aJoinCode({ admin, secrets }) {
  const { id, code } = await admin.post('/join-codes', { role: 'dispatcher' });
  secrets.add(code);
  return id;
}

async function aProposal(fire) {
  const partner = await fire.addPartnerAdmin();
  return fire.keep(await partner.post('/agreements', { partnerDeptId: fire.admin.departmentId }))
    .id;
}

async function proposing(fire) {
  return { body: { partnerDeptId: (await fire.addPartnerAdmin()).departmentId } };
}

async function aDevice(fire) {
  const id = await aMember(fire);
  const { items } = await fire.admin.get(`/members/${id}/devices`);
  return { params: { id, deviceId: fire.keep(items[0]).id } };
}

const leavingByCode = async (fire) => signingIn({ ...fire, admin: await fire.addResponder() });

async function signingIn({ admin: { email }, server, mailedCode }) {
  await server.anonymous.post('/auth/request', { email });
  const code = await mailedCode(email);
  return { body: { email, code }, guess: { email, code: code === '000000' ? '111111' : '000000' } };
}

async function joining(fire) {
  const { code } = await fire.admin.post('/join-codes', { role: 'responder' });
  return {
    by: await fire.addResident(),
    body: { joinCode: code },
    guess: { joinCode: 'AAAA-AAAA' },
  };
}

function switchingAnApplet() {
  return { params: { key: 'cordon' }, body: { enabled: true, placement: 'toolbar' } };
}

export const accountRows = [
  ['GET /openapi.json', OK, OK, OK],
  ['GET /health', OK, OK, OK],
  ['POST /auth/request', OK, OK, OK, ({ admin }) => ({ body: { email: admin.email } })],
  ['POST /auth/verify', 401, 401, 401, signingIn],
  ['POST /auth/delete-account', 401, 401, 401, leavingByCode],
  ['POST /auth/sign-out', 401, OK, OK],
  ['GET /me', 401, OK, OK],
  ['PATCH /me', 401, OK, OK, sending({ alertRadiusM: 800 })],
  ['DELETE /me', 401, OK, OK],
  ['POST /me/join', 401, 400, 400, joining],
  ['POST /devices', 401, OK, OK, sending({ token: 'phone', platform: 'ios' })],

  ['GET /departments', 401, OK, OK],
  ['PATCH /organization', 401, 403, OK, sending({ emergencyNumber: '112' })],
  ['GET /join-codes', 401, 403, OK, about(aJoinCode)],
  ['POST /join-codes', 401, 403, OK, sending({ role: 'responder' })],
  ['DELETE /join-codes/:id', 401, 403, 404, about(aJoinCode)],
  ['GET /members', 401, 403, OK],
  ['PATCH /members/:id', 401, 403, 404, about(aMember, { role: 'dispatcher' })],
  ['GET /members/:id/devices', 401, 403, 404, about(aMember)],
  ['DELETE /members/:id/devices/:deviceId', 401, 403, 404, aDevice],

  ['GET /agreements', 401, 403, OK, about(aProposal)],
  ['POST /agreements', 401, 403, OK, proposing],
  ['POST /agreements/:id/accept', 401, 403, 404, about(aProposal)],
  ['DELETE /agreements/:id', 401, 403, 404, about(aProposal)],

  ['GET /object-types', 401, OK, OK, about(aType)],
  ['POST /object-types', 401, 403, OK, sending({ ...TYPE, name: 'Standpipe' })],
  ['POST /object-types/starter-set', 401, 403, OK],
  ['PATCH /object-types/:id', 401, 403, 404, about(aType, { archived: true })],
  ['DELETE /object-types/:id', 401, 403, 404, about(aType)],
  ['POST /icons', 401, 403, OK, sending(formWith(ICON))],
  ['GET /icons/:id', OK, OK, OK, about(anIcon)],
  ['PUT /applets/:key', 401, 403, OK, switchingAnApplet],
  ['GET /audit', 401, 403, OK],
];
