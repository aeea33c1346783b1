import type { Transaction } from '@muster/server/database/transaction';
import { switchApplet } from '@muster/server/modules/applets/service';
import { addFieldNote } from '@muster/server/modules/fieldNotes/service';
import type { Scene } from './scene';

export async function seedApplets(tx: Transaction, { people, landmarks }: Scene): Promise<void> {
  for (const admin of [people.fireAdmin, people.utilitiesAdmin]) {
    await switchApplet(tx, admin, 'inspection', { enabled: true, placement: 'sheet' });
  }
  await switchApplet(tx, people.fireAdmin, 'cordon', { enabled: true, placement: 'toolbar' });

  await addFieldNote(tx, people.gasCrew2, landmarks.valve17.id, {
    text: 'Turns freely and seals.',
    result: 'pass',
  });
}
