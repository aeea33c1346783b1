import { press } from '../support/press';
import { expect, metresAway, test } from '../support/test';

const expectText = (page, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();

async function reportWire(page) {
  await press(page, 'Report an issue');
  await page.getByRole('radio', { name: 'Downed wire' }).click();
  await press(page, 'Next');
  await page.getByLabel('What did you see?').fill('It is lying across the sidewalk.');
  await press(page, 'Send report');
}

test('a resident’s downed wire becomes a hazard, warns a crew, and ends as fixed', async ({
  world,
  openPhone,
}) => {
  const resident = await openPhone(world.resident, { position: metresAway(0) });
  const crew = await openPhone(world.gasCrew2, { route: '/alerts', position: metresAway(30) });
  const dispatcher = await openPhone(world.utilitiesDispatch, {
    route: '/alerts',
    position: metresAway(5000),
  });

  await test.step('the resident reports it', async () => {
    await reportWire(resident);
    await expectText(resident, 'Received');
  });

  await test.step('the dispatcher is alerted, and verifies it', async () => {
    await dispatcher
      .getByRole('button', { name: /Resident report: Downed wire/ })
      .first()
      .click();
    await expectText(dispatcher, 'Unverified report');
    await press(dispatcher, 'Verify');
    await expectText(resident, 'Verified');
  });

  await test.step('as a hazard, it warns the crew and the resident', async () => {
    await press(dispatcher, 'Make hazard');
    await press(dispatcher, 'Warn people');
    for (const page of [crew, resident]) {
      await expectText(page, 'You are in the danger zone');
      await press(page, 'Acknowledge');
    }
  });

  await test.step('the crew gets the all-clear', async () => {
    await press(dispatcher, 'Clear hazard');
    await press(dispatcher, 'Send all-clear');
    await expectText(crew, 'All clear: Downed wire');
  });

  await test.step('the reporter sees that it is fixed', async () => {
    await press(dispatcher, 'Mark fixed');
    await dispatcher.getByRole('dialog').getByRole('button', { name: 'Mark fixed' }).click();
    await expectText(resident, 'Fixed');
  });
});
