import { metresAway } from '../../../../dev/testing/builders';
import { about, SECRET } from '../support/scene';
import { OK } from '../support/send';
import { anObject } from './objects';

const INCIDENT = { title: SECRET, severity: 1, ...metresAway(0) };

const anIncident = (fire) => fire.add('/incidents', INCIDENT);

async function aTask(fire) {
  const incidentId = await anIncident(fire);
  return fire.add('/tasks', { title: SECRET, incidentId, assigneeId: fire.admin.id });
}

const ITEMS = {
  departments: ({ server }) => server.policeAdmin.departmentId,
  participants: async (fire) => (await fire.addResponder()).id,
  objects: anObject,
};

const adding = (list) => async (fire) => ({
  params: { id: await anIncident(fire), itemId: await ITEMS[list](fire) },
});

const added = (list) => async (fire) => {
  const { params } = await adding(list)(fire);
  await fire.admin.put(`/incidents/${params.id}/${list}/${params.itemId}`);
  return { params };
};

async function openingAboutAnObject(fire) {
  return { body: { ...INCIDENT, title: 'Leak', objectIds: [await anObject(fire)] } };
}

async function addingATask(fire) {
  return { body: { title: 'Vent the roof', incidentId: await anIncident(fire) } };
}

async function anIncidentWithCrew(fire) {
  const [id, responder] = [await anIncident(fire), await fire.addResponder()];
  await fire.admin.put(`/incidents/${id}/participants/${responder.id}`);
  return { params: { id }, responder };
}

async function answeringARollCall(fire) {
  const { params, responder } = await anIncidentWithCrew(fire);
  const rollCallId = await fire.add(`/incidents/${params.id}/roll-calls`);
  return { by: responder, params: { ...params, rollCallId }, body: { status: 'ok' } };
}

export const incidentRows = [
  ['GET /incidents', 401, OK, OK, about(anIncident)],
  ['POST /incidents', 401, 403, 400, openingAboutAnObject],
  ['GET /incidents/:id', 401, 404, 404, about(anIncident)],
  ['PATCH /incidents/:id', 401, 404, 404, about(anIncident, { severity: 2 })],
  ['GET /incidents/:id/timeline', 401, 404, 404, about(anIncident)],
  ['POST /incidents/:id/timeline', 401, 404, 404, about(anIncident, { text: 'Gas is off.' })],
  ['GET /incidents/:id/timeline.csv', 401, 404, 404, about(anIncident)],

  ['PUT /incidents/:id/departments/:itemId', 401, 404, 404, adding('departments')],
  ['DELETE /incidents/:id/departments/:itemId', 401, 404, 404, added('departments')],
  ['PUT /incidents/:id/participants/:itemId', 401, 404, 404, adding('participants')],
  ['DELETE /incidents/:id/participants/:itemId', 401, 404, 404, added('participants')],
  ['PUT /incidents/:id/objects/:itemId', 401, 404, 404, adding('objects')],
  ['DELETE /incidents/:id/objects/:itemId', 401, 404, 404, added('objects')],
  ['POST /incidents/:id/objects/:itemId/share', 401, 404, 404, added('objects')],
  ['POST /incidents/:id/roll-calls', 401, 404, 404, anIncidentWithCrew],
  ['PUT /incidents/:id/roll-calls/:rollCallId/answer', 401, 404, 404, answeringARollCall],

  ['GET /tasks', 401, OK, OK, about(aTask)],
  ['POST /tasks', 401, 403, 404, addingATask],
  ['GET /tasks/:id', 401, 404, 404, about(aTask)],
  ['PATCH /tasks/:id', 401, 404, 404, about(aTask, { dueAt: null })],
];
