import { toPosition } from '@muster/domain/geometry/distance';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { tap } from '../support/gestures';
import { newPhone, openApp } from '../support/phone';
import { addGasLeak, addHydrant, metresAway, setUpWorld } from '../support/world';

const world = setUpWorld();
const CENTRE = metresAway(0);
const ME = metresAway(1000);
const TO_CENTRE = `/route?lat=${CENTRE.lat}&lng=${CENTRE.lng}`;
const SUMMARY = '2 min · 1.00 km';

async function openAKilometreAway(route) {
  await world.engine4.patch('/me', { alertRadiusM: 100 });
  const phone = await openApp(world, world.engine4, route);
  await act(async () => phone.device.location.moveTo(ME));
  return phone;
}

test('an object’s Route tile shows the line, time and distance from me', async () => {
  await addHydrant(world);
  const { device } = await openAKilometreAway('/');
  await device.map.moveCamera({ ...CENTRE, zoom: 15 });

  await device.map.tapMarker('Hydrant H-1');
  await tap('Route');

  await screen.findByText(SUMMARY);
  const [{ geometry }] = device.map.features('route');
  expect(geometry.coordinates).toEqual([toPosition(ME), toPosition(CENTRE)]);
});

test('from the toolbar, a tap on the map sets the destination', async () => {
  const { device } = await openAKilometreAway('/');
  await tap('Route');
  await screen.findByText('Tap the map where you want to go.');

  await device.map.tap(CENTRE);

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

test('with location denied, a route starts from a picked point', async () => {
  const phone = await newPhone(world, world.engine4);
  phone.device.location.access = { permission: 'denied', isPrecise: false };
  await phone.launch(TO_CENTRE);
  await screen.findByText(/Location is off, so a route cannot start from you/);

  await phone.device.map.tap(ME);

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

test('moving does not send my position again', async () => {
  const phone = await openAKilometreAway(TO_CENTRE);
  await screen.findByText(SUMMARY);

  await act(async () => phone.device.location.moveTo(metresAway(500)));
  await phone.synced();

  expect(phone.link.requests.filter((each) => each.startsWith('GET /route'))).toHaveLength(1);
});

test('a route says which danger zone it enters', async () => {
  await addGasLeak(world);

  await openAKilometreAway(TO_CENTRE);

  expect(await screen.findByText('Enters a danger zone: Gas main strike')).toBeOnTheScreen();
});

test('a hazard that appears later offers to update the route', async () => {
  await openAKilometreAway(TO_CENTRE);
  await screen.findByText(SUMMARY);

  await addGasLeak(world);
  await tap('Update');

  expect(await screen.findByText('Enters a danger zone: Gas main strike')).toBeOnTheScreen();
  expect(screen.queryByText(/^Hazards have changed/)).toBeNull();
});

test('an update that fails says so, and takes the outdated route away', async () => {
  const phone = await openAKilometreAway(TO_CENTRE);
  await screen.findByText(SUMMARY);
  await addGasLeak(world);
  phone.link.failRequests('GET /route');

  await tap('Update');

  await screen.findByText('Route unavailable');
  expect(phone.device.map.features('route')).toEqual([]);
});

test('a failure says "Route unavailable"', async () => {
  const phone = await openApp(world, world.engine4, TO_CENTRE);
  phone.link.failRequests('GET /route');

  await phone.device.map.tap(ME);

  expect(await screen.findByText('Route unavailable')).toBeOnTheScreen();
});

test('the destination can be handed to the phone’s own navigation', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openAKilometreAway(TO_CENTRE);
  await screen.findByText(SUMMARY);

  await tap('Open in navigation');

  const place = '40.811200,-96.699800';
  const links = { ios: `maps://?daddr=${place}&dirflg=d`, android: `geo:${place}?q=${place}` };
  expect(openUrl).toHaveBeenCalledWith(links[Platform.OS]);
});
