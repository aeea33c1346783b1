import { expect, test } from 'vitest';
import { aCall, objectsOf, setUpFeed } from './support';

const { world, connect } = setUpFeed();

test('a hazard whose feed writes "never" as the end of the year 9999 is shown', async () => {
  await connect([aCall(1, { expires: '9999-12-31T23:59:59-06:00' })], {
    typeId: world.types.gasLeak.id,
  });

  expect(await objectsOf(world.engine4)).toMatchObject([
    { isHazard: true, hazardExpiresAt: '9999-12-31T23:59:59.000Z' },
  ]);
});
