import { expect, test } from './support/fixtures';
import { fromWorld, handIn } from './support/stand-ins';

test('only the vehicles list and the saved check ask for an ad', async ({ cameraApp: app }) => {
  await handIn(app.page, { ad: 'loaded' });
  await app.firstRun();
  await app.sees('Advertisement');
  await app.addVehicle();
  await app.startCheck();
  for (const tab of ['Coin', 'Wear bars', 'Skip']) await app.tab(tab);
  await app.useQuarterPhoto();
  await app.photoReading(4.5);
  await app.tap('Condition and age', 'Done');
  await app.seeResult();
  await app.sees('Result · not saved yet');
  expect(await fromWorld(app.page, 'asked')).toEqual(['vehicles']);
  await app.save();
  await app.sees('Advertisement');
  expect(await fromWorld(app.page, 'asked')).toEqual(['vehicles', 'saved-check']);
});

for (const ad of ['fails', 'throws', 'never answers', 'cannot be drawn']) {
  test(`an ad that ${ad} leaves the screen as it is with no ads`, async ({ app }) => {
    const screen = async () => {
      await app.sees('Add your first vehicle');
      return app.page
        .locator('main div')
        .evaluateAll((views) => views.map((view) => view.offsetHeight));
    };
    await app.firstRun();
    const withoutAds = await screen();
    await handIn(app.page, { ad });
    await app.page.reload();
    await expect.poll(() => fromWorld(app.page, 'asked')).toEqual(['vehicles']);
    expect(await screen()).toEqual(withoutAds);
    app.complaints = app.complaints.filter(
      (text) => ad !== 'cannot be drawn' || !text.includes('The ad broke'),
    );
  });
}

test('a late ad moves no button', async ({ app }) => {
  await handIn(app.page, { ad: 'late' });
  await app.firstRun();
  await app.addVehicle();
  await app.tap('Back');
  await expect(app.button(/^Hatchback/)).toBeVisible();
  const places = () =>
    app.page
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().y));
  const before = await places();
  await app.page.evaluate(() => globalThis.world.deliverAd());
  await app.sees('Advertisement');
  expect(await places()).toEqual(before);
});
