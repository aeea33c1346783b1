import type { Transaction } from '@muster/server/database/transaction';
import { addAttachment } from '@muster/server/modules/attachments/service';
import { addFieldNote } from '@muster/server/modules/fieldNotes/service';
import { changeObject } from '@muster/server/modules/objects/service';
import { randomUUID } from 'node:crypto';
import { drawFloorPlan, drawTrenchPhoto } from './attachments';
import type { Scene } from './scene';
import { sharedWith } from './sharing';

/** What crews have added to the landmarks: a photo, a preplan, field notes and an edit. */
export async function seedFieldWork(tx: Transaction, { people, landmarks }: Scene): Promise<void> {
  const { gasMainStrike, school, valve17 } = landmarks;

  await addAttachment(
    tx,
    people.engine4,
    { objectId: gasMainStrike.id, kind: 'photos', id: randomUUID() },
    { name: '', content: await drawTrenchPhoto() },
  );
  await addAttachment(
    tx,
    people.fireDispatch,
    { objectId: school.id, kind: 'documents', id: randomUUID() },
    { name: 'Ground floor plan.pdf', content: drawFloorPlan() },
  );
  await changeObject(tx, people.fireAdmin, school.id, {
    ...sharedWith(people.policeAdmin, people.utilitiesAdmin),
    props: { keyBox: 'Right of the main doors' },
  });

  await addFieldNote(tx, people.ladder2, school.id, {
    text: 'The east gate is too narrow for the ladder. Use the bus loop.',
  });
  await addFieldNote(tx, people.gasCrew2, valve17.id, {
    text: 'The lid is under the gravel, a metre from the curb. It needs the long key.',
  });
}
