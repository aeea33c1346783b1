import { objectRecords } from '@muster/domain/objects/mapObject';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { viewOf, visibilityCases } from '../../../domain/tests/objects/visibilityCases';
import { visibleTo } from '../../src/modules/objects/queries';
import { copyOf, followFeed } from '../support/feed';
import { addHydrant, setUpWorld } from '../support/world';

const world = setUpWorld();

describe.each(visibilityCases)('$viewer and a $visibility object of Fire', (row) => {
  const viewer = () => world[row.viewer];
  const refusal = row.sees === 'none' ? 404 : 403;
  const changeOutcome = row.mayChange ? 'done' : refusal;
  const outcomeOf = (call) =>
    call.then(
      () => 'done',
      (error) => error.status,
    );

  function addObject() {
    const sharedWith = row.visibility === 'shared' ? [world.policeAdmin.departmentId] : [];
    return addHydrant(world, { visibility: row.visibility, sharedWith });
  }

  test('the SQL rule agrees', async () => {
    await addObject();

    const rows = await world.server.context.db.all(
      sql`select id from objects where ${visibleTo(viewer().departmentId)}`,
    );

    expect(rows).toHaveLength(row.sees === 'none' ? 0 : 1);
  });

  test(`the view in a list is ${row.sees}`, async () => {
    await addObject();

    const { items } = await viewer().get('/objects?bbox=-97,40,-96,41');

    expect(viewOf(items[0])).toBe(row.sees);
  });

  test(`the view by id is ${row.sees}`, async () => {
    const { id } = await addObject();

    const answer = await viewer()
      .get(`/objects/${id}`)
      .then(viewOf, (error) => error.status);

    expect(answer).toBe(row.sees === 'none' ? 404 : row.sees);
  });

  test(`the view in a new copy is ${row.sees}`, async () => {
    await addObject();

    expect(viewOf((await copyOf(viewer(), objectRecords))[0])).toBe(row.sees);
  });

  test(`the view on the socket is ${row.sees}`, async () => {
    const { changes } = await followFeed(world, viewer());
    const { id } = await addObject();
    const later = await addHydrant(world, { visibility: 'public' });
    await expect.poll(() => changes.at(-1)?.id).toBe(later.id);

    const views = changes.filter((change) => change.id === id).map(({ record }) => viewOf(record));

    expect(views).toEqual(row.sees === 'none' ? [] : [row.sees]);
  });

  test(`an edit is answered: ${changeOutcome}`, async () => {
    const { id } = await addObject();

    expect(await outcomeOf(viewer().patch(`/objects/${id}`, { title: 'New' }))).toBe(changeOutcome);
  });

  test(`a deletion is answered: ${changeOutcome}`, async () => {
    const { id } = await addObject();

    expect(await outcomeOf(viewer().delete(`/objects/${id}`))).toBe(changeOutcome);
  });
});
