import { toLatLng } from '@muster/domain/geometry/distance';
import type { NewIncident } from '@muster/domain/incidents/incident';
import type { NewTask, TaskState } from '@muster/domain/tasks/task';
import { HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import type { Transaction } from '@muster/server/database/transaction';
import { changeIncident, createIncident } from '@muster/server/modules/incidents/service';
import { answerRollCall, startRollCall } from '@muster/server/modules/rollCalls/service';
import { changeTask, createTask } from '@muster/server/modules/tasks/service';
import { addNote } from '@muster/server/modules/timeline/service';
import type { AccountKey } from './accounts';
import { atBlock } from './grid';
import { minutesAgo, type Scene } from './scene';

export const GAS_STRIKE_INCIDENT_ID = '5f0c1d52-7a43-4e0b-9a55-0d2f6f1c0142';

interface TaskStory extends NewTask {
  to?: AccountKey;
  moves?: TaskState[];
}

interface IncidentStory extends NewIncident {
  by: AccountKey;
  ageMinutes: number;
  tasks: TaskStory[];
  isResolved?: boolean;
}

const STARTED: TaskState[] = ['in_progress'];
const FINISHED: TaskState[] = ['in_progress', 'done'];

function dueIn(tx: Transaction, ms: number): string {
  return new Date(tx.now.getTime() + ms).toISOString();
}

function storiesOf(tx: Transaction, { landmarks }: Scene): IncidentStory[] {
  const { gasMainStrike, valve17, theatre, westRoadblock, underpass, wire, tree } = landmarks;
  return [
    {
      by: 'worksDispatch',
      ageMinutes: 310,
      title: 'Tree limb down on Locust Street',
      severity: 4,
      ...toLatLng(atBlock(3.2, -5)),
      objectIds: [tree.id],
      isResolved: true,
      tasks: [{ title: 'Clear the roadway', to: 'streetCrew1', moves: FINISHED }],
    },
    {
      by: 'worksDispatch',
      ageMinutes: 140,
      title: 'Flooding at the Bridge Street underpass',
      severity: 3,
      ...toLatLng(atBlock(-9.4, -3.6)),
      objectIds: [underpass.id],
      tasks: [
        {
          title: 'Pump out the underpass',
          to: 'streetCrew1',
          moves: STARTED,
          dueAt: dueIn(tx, -20 * MINUTE_MS),
        },
        { title: 'Sign the detour', to: 'patrol7', moves: FINISHED },
        { title: 'Inspect the storm drain' },
      ],
    },
    {
      id: GAS_STRIKE_INCIDENT_ID,
      by: 'fireDispatch',
      ageMinutes: 34,
      title: 'Gas main strike on Mill Street',
      severity: 1,
      ...toLatLng(atBlock(0.6, 0.9)),
      objectIds: [gasMainStrike.id, valve17.id, theatre.id],
      tasks: [
        { title: 'Clear the 400 block', to: 'engine4', moves: FINISHED },
        { title: 'Close Mill Street', to: 'patrol12', objectId: westRoadblock.id },
        { title: 'Close valve V-17', to: 'gasCrew2', moves: STARTED, objectId: valve17.id },
      ],
    },
    {
      by: 'utilitiesDispatch',
      ageMinutes: 6,
      title: 'Wire down on Foundry Street',
      severity: 2,
      ...toLatLng(atBlock(7, 11.3)),
      objectIds: [wire.id],
      tasks: [{ title: 'Cut power to the span' }],
    },
  ];
}

async function seedIncident(
  tx: Transaction,
  { people }: Scene,
  story: IncidentStory,
): Promise<void> {
  const { by, ageMinutes, tasks, isResolved, ...input } = story;
  const after = (minutes: number): Transaction => minutesAgo(tx, ageMinutes - minutes);
  const incident = await createIncident(after(0), people[by], input);

  for (const [index, { to, moves = [], ...task }] of tasks.entries()) {
    const links = { incidentId: incident.id, assigneeId: to && people[to].id };
    const { id } = await createTask(after(1 + index), people[by], { ...task, ...links });
    for (const [step, state] of moves.entries()) {
      await changeTask(after(5 + index + 12 * step), people[to ?? by], id, { state });
    }
  }
  if (isResolved) await changeIncident(after(40), people[by], incident.id, { state: 'resolved' });
}

async function seedGasStrikeRollCall(tx: Transaction, { people }: Scene): Promise<void> {
  const { fireDispatch, engine4, patrol12, gasCrew2 } = people;
  const rollCall = await startRollCall(minutesAgo(tx, 12), fireDispatch, GAS_STRIKE_INCIDENT_ID);
  for (const person of [engine4, patrol12, gasCrew2]) {
    await answerRollCall(minutesAgo(tx, 11), person, rollCall, { status: 'ok' });
  }
}

export async function seedIncidents(tx: Transaction, scene: Scene): Promise<void> {
  const { fireDispatch, engine4, ladder2 } = scene.people;
  const { school, careHome } = scene.landmarks;
  for (const story of storiesOf(tx, scene)) await seedIncident(tx, scene, story);
  await seedGasStrikeRollCall(tx, scene);
  await addNote(minutesAgo(tx, 8), engine4, GAS_STRIKE_INCIDENT_ID, {
    text: 'Meters read zero inside 412 and 418. Residents are waiting at the library.',
  });

  const routine = [
    {
      title: 'Check the key box',
      assigneeId: engine4.id,
      objectId: careHome.id,
      dueAt: dueIn(tx, -HOUR_MS),
    },
    {
      title: 'Flow-test the hydrants on Cedar Street',
      assigneeId: engine4.id,
      dueAt: dueIn(tx, 20 * HOUR_MS),
    },
    { title: 'Walk through the school', assigneeId: ladder2.id, objectId: school.id },
    { title: 'Send the shift report', assigneeId: fireDispatch.id, dueAt: dueIn(tx, 3 * HOUR_MS) },
  ];
  for (const task of routine) await createTask(minutesAgo(tx, 240), fireDispatch, task);
}
