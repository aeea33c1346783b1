import { appletRecords } from '@muster/domain/applets/applet';
import { limits } from '@muster/domain/limits';
import { notePhotoPath } from '@muster/domain/objects/fieldNote';
import { expect, test } from 'vitest';
import { formWith, tinyJpeg } from '../../../dev/testing/uploads';
import { copyOf } from '../support/feed';
import { addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();
const ON = { enabled: true, placement: 'toolbar' };

const addNote = ({ id }, note) => world.engine4.post(`/objects/${id}/field-notes`, note);

test('an applet is switched on for one department alone', async () => {
  await world.fireAdmin.put('/applets/cordon', ON);

  expect(await copyOf(world.engine4, appletRecords)).toMatchObject([{ key: 'cordon', ...ON }]);
  expect(await copyOf(world.patrol12, appletRecords)).toEqual([]);
});

test('a dispatcher cannot switch one', async () => {
  await expect(world.fireDispatch.put('/applets/cordon', ON)).rejects.toMatchObject({
    status: 403,
  });
});

test('an inspection’s photo stays internal on a public object', async () => {
  const hydrant = await addHydrant(world, { visibility: 'public' });
  const note = await addNote(hydrant, { text: '', result: 'fail' });
  const path = notePhotoPath(hydrant.id, note.id);

  await world.engine4.post(path, formWith(tinyJpeg));

  await expect(world.ladder2.get(path)).resolves.toBeTruthy();
  await expect(world.resident.get(path)).rejects.toMatchObject({ status: 404 });
});

test('the last inspection travels with its object, however many notes follow', async () => {
  const hydrant = await addHydrant(world);
  await addNote(hydrant, { text: '', result: 'fail' });

  const length = limits.fieldNotesOnPhone;
  await Promise.all(Array.from({ length }, () => addNote(hydrant, { text: 'Seen.' })));

  const { fieldNotes } = await world.engine4.get(`/objects/${hydrant.id}`);
  expect(fieldNotes[0].result).toBe('fail');
});
