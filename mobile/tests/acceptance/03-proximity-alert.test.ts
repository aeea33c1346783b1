import { screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../support/phone';
import { addGasLeak, setUpWorld } from '../support/world';
import { DANGER, soundsOf, walkTo } from '../warnings/support';

const world = setUpWorld();

const listedAlerts = () => screen.findAllByText(/: Gas main strike$/);

async function approachGasLeak(settings) {
  await world.patrol12.patch('/me', settings);
  await addGasLeak(world, { hazardRadiusM: 300 });
  const phone = await openApp(world, world.patrol12, '/alerts');
  await walkTo(phone, 1000);
  await walkTo(phone, 200);
  return phone;
}

test.each([1000, 100])(
  'moving from 1 km to 200 m gives one alert, and moving again no second (radius %i)',
  async (alertRadiusM) => {
    const phone = await approachGasLeak({ alertRadiusM });
    expect(await screen.findByText('You are in the danger zone')).toBeOnTheScreen();
    const sounds = soundsOf(phone);

    await walkTo(phone, 150);

    expect(await listedAlerts()).toHaveLength(1);
    expect(soundsOf(phone)).toEqual(sounds);
  },
);

test('a restart gives no second alert', async () => {
  const phone = await approachGasLeak({ alertRadiusM: 100 });
  await phone.kill();
  await phone.launch('/alerts');

  await walkTo(phone, 150);

  expect(await listedAlerts()).toHaveLength(1);
  expect(soundsOf(phone)).toEqual([DANGER]);
});

test('phone and server both noticing gives one alert', async () => {
  await world.patrol12.patch('/me', { shareLocation: true });
  const { id } = await addGasLeak(world);
  const phone = await openApp(world, world.patrol12, '/alerts');

  await walkTo(phone, 200);
  await waitFor(async () => {
    const { items } = await world.fireDispatch.get(`/objects/${id}/reach`);
    expect(items).toMatchObject([{ status: 'delivered' }]);
  });
  await phone.synced();

  expect((await world.patrol12.get('/alerts')).items).toHaveLength(1);
  expect(await listedAlerts()).toHaveLength(1);
  expect(soundsOf(phone)).toEqual([DANGER]);
});
