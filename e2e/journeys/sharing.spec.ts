import { expect, test } from '../support/test';

const TITLE = 'Hydrant H-7';

async function addHydrant(page) {
  await page.getByRole('button', { name: 'Add object', exact: true }).click();
  await page.getByRole('radio', { name: 'Hydrant' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByLabel('Title').fill(TITLE);
  await page.getByRole('button', { name: 'Save' }).click();
}

async function shareWithPolice(page) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('radio', { name: 'Shared' }).click();
  await page.getByRole('checkbox', { name: 'Police' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

async function openNearby(page) {
  await page.getByRole('button', { name: /^Nearby/ }).click();
}

test('Police see a Fire object only once a Fire dispatcher shares it', async ({
  world,
  openPhone,
}) => {
  await addHydrant(await openPhone(world.engine4));
  const dispatcher = await openPhone(world.fireDispatch);
  const police = await openPhone(world.patrol12);
  await openNearby(police);
  await openNearby(dispatcher);
  await dispatcher.getByText(TITLE).click();
  await expect(police.getByText(TITLE)).toBeHidden();

  await shareWithPolice(dispatcher);

  await expect(police.getByText(TITLE)).toBeVisible();
});
