import { HOUR_MS } from '@muster/domain/time';
import { act, screen } from '@testing-library/react-native';
import { openMap } from '../map/support';
import { openApp } from '../support/phone';
import { addGasLeak, setUpWorld } from '../support/world';
import { carryTo, DANGER, passMinutes, phoneInPocket, pocket, soundsOf, walkTo } from './support';

const world = setUpWorld();

const addLeakForAnHour = () =>
  addGasLeak(world, { hazardExpiresAt: new Date(Date.now() + HOUR_MS).toISOString() });
const setClockTwoHoursFast = () => passMinutes(120);

describe('a phone whose clock is two hours fast, near a hazard with an hour left', () => {
  test('warns, also after a restart offline', async () => {
    await addLeakForAnHour();
    setClockTwoHoursFast();
    const phone = await phoneInPocket(world, world.patrol12);
    await phone.goOffline();

    await carryTo(await pocket(phone), 200);

    expect(soundsOf(phone)).toEqual([DANGER]);
  });

  test('warns if the clock jumped while it was in a pocket', async () => {
    await addLeakForAnHour();
    const phone = await phoneInPocket(world, world.patrol12);
    setClockTwoHoursFast();
    await carryTo(phone, 5000);

    await carryTo(phone, 200);

    expect(soundsOf(phone)).toEqual([DANGER]);
  });

  test('shows the warning if the clock jumped while the app was open', async () => {
    await addLeakForAnHour();
    const phone = await openApp(world, world.patrol12, '/sync');
    setClockTwoHoursFast();
    await act(() => phone.services.sync.catchUp());

    await walkTo(phone, 200);

    expect(screen.getByText('Gas main strike')).toBeOnTheScreen();
  });

  test('draws the danger zone', async () => {
    await addLeakForAnHour();
    setClockTwoHoursFast();

    const { map } = await openMap(world, world.patrol12);

    expect(map.features('hazards-zones')).toHaveLength(1);
  });
});
