import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillIn, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

beforeEach(async () => {
  await openApp(world, world.fireAdmin, '/admin/organization');
  await tap(/^Emergency number/);
});

test('an untouched drawer closes without asking', async () => {
  await tap('Close');

  expect(screen.queryByLabelText('Phone number')).toBeNull();
});

test('a drawer that holds typed text cannot be swiped away', async () => {
  await fillIn('Phone number', '112');

  expect(screen.UNSAFE_getByType(BottomSheetModal).props.enablePanDownToClose).toBe(false);
});

test('closing it asks first, and the text is kept on request', async () => {
  await fillIn('Phone number', '112');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByDisplayValue('112')).toBeOnTheScreen();
});

describe('when a notification opens another screen', () => {
  const openAlerts = () => act(async () => router.navigate('/alerts'));

  test('a drawer does not stay over it', async () => {
    await fillIn('Phone number', '112');

    await openAlerts();

    expect(screen.UNSAFE_queryByType(BottomSheetModal)).toBeNull();
  });

  test('typed text is there on coming back', async () => {
    await fillIn('Phone number', '112');
    await openAlerts();

    await tap('Back');

    expect(screen.getByDisplayValue('112')).toBeOnTheScreen();
  });

  test('a question is withdrawn', async () => {
    await fillIn('Phone number', '112');
    await tap('Close');
    await screen.findByText('Discard your changes?');

    await openAlerts();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});
