import { expect, test } from './support/fixtures';

test('a 20p and then the wear bars settle a UK groove, and the next starts on the 20p', async ({
  app,
}) => {
  await app.begin();
  await app.tab('Coin');
  await app.sees('This tests for about 2.7 mm.');
  await app.tap('Yes', 'Try the wear bars');
  await expect(app.button('Next groove')).toBeEnabled();
  await app.tap('No');
  await app.sees('Plan replacement', '1.6 to under 2.7 mm');
  await app.next();
  await app.sees('Does any of the outer band show');
});

test('the result offers the coin that would settle a tire', async ({ app }) => {
  await app.begin('United States');
  await app.tab('Coin');
  await app.tap('No');
  await app.seeResult();
  await app.tap('Try the US quarter', 'No', 'Done');
  await expect(app.role('heading', 'Good')).toBeVisible();
});

test('of two answers that contradict, the shallower stands until one is dropped', async ({
  app,
}) => {
  await app.begin('France');
  await app.tab('Wear bars');
  await app.tap('Yes');
  await app.tab('Coin');
  await app.tap('No');
  await app.sees('Below legal minimum', 'the shallower one stands');
  await app.tap(/^Drop this answer. Wear bars/);
  await app.sees('Good', '3 mm or more');
});

test('all eight coins are offered, the country’s own first, and the last is remembered', async ({
  app,
}) => {
  await app.begin('Japan');
  await app.tab('Coin');
  await app.tap('No');
  await app.sees('Can you see the middle bar of 五?');
  await app.tap('Yes');
  await app.sees('2 to under 4 mm');
  await app.next();
  for (let index = 0; index < 8; index += 1) {
    await app.tap(/^Change coin/);
    await expect(app.page.getByRole('radio').first()).toHaveText('5 yen');
    await app.page.getByRole('radio').nth(index).click();
    await expect(app.role('img', /standing in a groove/)).toBeVisible();
    if (process.env.SCREENSHOTS)
      await app.page.screenshot({ path: `${process.env.SCREENSHOTS}/coins/${index}.png` });
  }
  await app.page.goto('/');
  await app.tap(/^Hatchback/, 'Continue check', 'Continue measuring');
  await app.sees('Brazilian 1 real');
});

test('a double tap does not answer a second question unseen', async ({ app }) => {
  await app.begin('Japan');
  await app.tab('Coin');
  await app.button('No').dblclick();
  await app.sees('Can you see the middle bar of 五?');
});
