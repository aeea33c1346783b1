import { addGasLeak, setUpWorld } from '../support/world';
import {
  ALL_CLEAR,
  carryTo,
  DANGER,
  passMinutes,
  phoneInPocket,
  pocket,
  soundsOf,
} from './support';

const world = setUpWorld();

test('a cleared hazard gives an all-clear', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });

  passMinutes(3);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
});

test('a phone whose clock is slow gets the all-clear as soon as any other', async () => {
  const { id } = await addGasLeak(world);
  passMinutes(-10);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { isHazard: false });

  passMinutes(1);
  await carryTo(phone, 200);

  expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
});

describe('a hazard that was due to expire between two refreshes', () => {
  async function warnedJustBeforeExpiry() {
    const hazardExpiresAt = new Date(Date.now() + 300_000).toISOString();
    const { id } = await addGasLeak(world, { hazardExpiresAt });
    const phone = await phoneInPocket(world, world.patrol12);
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(hazardExpiresAt) - 1);
    await carryTo(phone, 200);
    return { id, phone };
  }

  async function stayUntilNextRefresh(phone) {
    for (const minutes of [0.1, 0.5]) {
      passMinutes(minutes);
      await carryTo(phone, 200);
    }
  }

  test('gives an all-clear once the server has confirmed it', async () => {
    const { phone } = await warnedJustBeforeExpiry();
    await world.passTime(600_000);

    await stayUntilNextRefresh(phone);

    expect(soundsOf(phone)).toEqual([DANGER, ALL_CLEAR]);
  });

  test('gives none if it was extended at the last moment', async () => {
    const { id, phone } = await warnedJustBeforeExpiry();
    await world.fireDispatch.patch(`/objects/${id}`, { hazardExpiresAt: null });

    await stayUntilNextRefresh(phone);

    expect(soundsOf(phone)).not.toContain(ALL_CLEAR);
  });
});

test.each([0, 120])(
  'offline, a phone %i minutes fast says expired, and not clear',
  async (lead) => {
    await addGasLeak(world, { hazardExpiresAt: new Date(Date.now() + 300_000).toISOString() });
    passMinutes(lead);
    const phone = await phoneInPocket(world, world.patrol12);
    await phone.goOffline();
    await carryTo(phone, 200);

    passMinutes(6);
    await carryTo(phone, 200);

    expect(soundsOf(phone)).toEqual([DANGER, 'Expired: Gas main strike']);
  },
);

test('a hazard that is unshared leaves the phone, with its warning', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  passMinutes(1);
  await carryTo(phone, 200);

  expect(phone.device.notifications.tray.size).toBe(0);
  expect([...phone.device.storage.rows.values()].join()).not.toContain('Gas main strike');
});

test('an unshared hazard takes its warning along though the app synced before its first fix', async () => {
  const { id } = await addGasLeak(world);
  const phone = await phoneInPocket(world, world.patrol12);
  await carryTo(phone, 200);
  await pocket(phone);
  await world.fireDispatch.patch(`/objects/${id}`, { visibility: 'department' });

  await phone.launchWithoutScreens();
  await phone.synced();
  await carryTo(phone, 200);

  expect([...phone.device.storage.rows.values()].join()).not.toContain('Gas main strike');
});
