import { setUpWorld } from '../support/world';
import { carryTo, passMinutes, phoneInPocket } from './support';

const world = setUpWorld();

describe('the notice that warnings have stopped', () => {
  const dueNotices = ({ device }) =>
    [...device.notifications.scheduled.values()].filter(({ dueAt }) => dueAt <= Date.now());

  test('comes when the system has ended the task', async () => {
    const phone = await phoneInPocket(world, world.patrol12);
    await carryTo(phone, 0);

    await phone.kill();
    passMinutes(11);

    expect(dueNotices(phone)).toMatchObject([{ title: 'Hazard warnings have stopped' }]);
  });

  test('is put off by each fix', async () => {
    const phone = await phoneInPocket(world, world.patrol12);
    await carryTo(phone, 0);
    passMinutes(6);

    await carryTo(phone, 0);
    passMinutes(6);

    expect(dueNotices(phone)).toEqual([]);
  });
});
