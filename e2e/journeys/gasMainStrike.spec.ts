import { press } from '../support/press';
import { expect, metresAway, test } from '../support/test';

const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
const fillIn = (page, label, text) => control(page, label, 'textbox').fill(text);
const sees = (page, text) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();

async function markHazard(fire) {
  await press(fire, 'Add object');
  await press(fire, 'Gas leak', 'radio');
  await press(fire, 'Next');
  await fillIn(fire, 'Title', 'Gas main strike');
  await press(fire, 'Save');
}

async function openIncidentFromSheet(fire) {
  await press(fire, 'More actions');
  await press(fire, 'New incident here');
  await press(fire, 'Severity 1 · Critical', 'radio');
  await press(fire, 'Create incident');
}

async function assign(fire, title, assignee) {
  await press(fire, 'Assign task');
  await fillIn(fire, 'Title', title);
  await press(fire, 'Assignee');
  await press(fire, assignee, 'radio');
  await press(fire, 'Save task');
}

async function say(page, text) {
  await press(page, 'Chat');
  await fillIn(page, 'Message', text);
  await press(page, 'Send');
}

test('Fire, Police and Utilities work a gas main strike from start to end', async ({
  world,
  openPhone,
}) => {
  await world.patrol12.patch('/me', { shareLocation: true });
  const fire = await openPhone(world.fireDispatch, { position: metresAway(0) });
  const officer = await openPhone(world.patrol12, { route: '/tasks', position: metresAway(3000) });
  const gasCrew = await openPhone(world.gasCrew2, { route: '/tasks', position: metresAway(-3000) });

  await test.step('Fire marks the hazard and opens the incident', async () => {
    await markHazard(fire);
    await openIncidentFromSheet(fire);
  });

  await test.step('Police and Utilities get tasks', async () => {
    await assign(fire, 'Close Mill Street', 'Patrol 12');
    await assign(fire, 'Close valve V-17', 'Gas crew 2');
    await sees(officer, 'Close Mill Street');
    await press(gasCrew, 'Start');
    await sees(fire, 'In progress');
  });

  await test.step('the officer drives up, is warned and acknowledges', async () => {
    await officer.evaluate((place) => (window.musterPosition = place), metresAway(200));
    await sees(officer, 'You are in the danger zone');
    await press(officer, 'Acknowledge');
    await press(fire, 'Timeline', 'tab');
    await sees(fire, 'Warning acknowledged: Gas main strike');
  });

  await test.step('they chat', async () => {
    await press(officer, 'Incidents', 'tab');
    await press(officer, /^Gas main strike/);
    await say(officer, 'Mill Street is closed at 3rd.');
    await say(fire, 'Hold there until the valve is shut.');
    await sees(fire, 'Mill Street is closed at 3rd.');
    await sees(officer, 'Hold there until the valve is shut.');
    await press(fire, 'Back');
  });

  await test.step('they answer a roll call', async () => {
    await press(fire, 'Roll call');
    await press(fire, 'Start roll call');
    await press(officer, 'I’m OK');
    await expect(control(fire, /Patrol 12/)).toContainText('OK');
    await expect(control(fire, /Gas crew 2/)).toContainText('No answer');
    await press(gasCrew, 'I’m OK');
  });

  await test.step('the valve is shut, and Fire clears the hazard and resolves', async () => {
    await press(gasCrew, 'Finish');
    await press(fire, 'Overview', 'tab');
    await sees(fire, 'Done');
    await press(fire, 'Resolve');
    await press(fire, 'Clear Gas main strike', 'switch');
    await press(fire, 'Resolve');
    await sees(fire, 'Resolved');
  });

  await test.step('the timeline tells it all in order', async () => {
    // Tall enough for the list to draw every entry.
    await fire.setViewportSize({ width: 390, height: 1800 });
    await press(fire, 'Timeline', 'tab');
    const story = [
      'Incident opened: Gas main strike',
      'Linked: Gas main strike',
      'Police brought in',
      'Assigned to Patrol 12: Close Mill Street',
      'Incident became active',
      'Utilities brought in',
      'Assigned to Gas crew 2: Close valve V-17',
      'Started: Close valve V-17',
      'Warning acknowledged: Gas main strike',
      'Roll call started',
      /roll call: OK.*Patrol 12/,
      /roll call: OK.*Gas crew 2/,
      'Done: Close valve V-17',
      'Hazard cleared: Gas main strike',
      'Incident resolved',
    ];
    await expect(fire.getByRole('listitem')).toContainText(story.reverse());
  });
});
