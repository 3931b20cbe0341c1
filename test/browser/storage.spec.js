import { expect, test } from './support/fixtures';
import { failing, fromWorld, handIn } from './support/stand-ins';

test('a failed save keeps the result, and a double tap then saves one check', async ({ app }) => {
  await handIn(app.page);
  await app.begin();
  await app.gauge(4.37);
  await app.seeResult();
  await failing(app.page, 'saveCheck');
  await app.tap('Save');
  await app.sees('Not saved, try again', '4.37 mm');
  const [report, ...more] = await fromWorld(app.page, 'reported');
  expect([report.split('\n')[0], more]).toEqual(['Error: save check failed', []]);
  expect(report).not.toContain('valueNm');

  await failing(app.page);
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await app.sees('Saved check');
  await app.tap('Back');
  await expect(app.button(/No odometer/)).toHaveCount(1);
  await expect(app.button('New check')).toBeVisible();
});

test('a check survives the app closing half-way, down to the text in the field', async ({
  app,
}) => {
  await app.begin();
  await app.gauge(5, 6);
  await app.field('Depth').fill('2,4');
  await app.page.goto('/');
  await app.tap(/^Hatchback.*Unfinished check/, 'Continue check', 'See result');
  await expect(app.button('Front left, 2.4 mm, Plan replacement')).toBeVisible();
});

test('a setting that cannot be stored says so and goes back', async ({ app }) => {
  await handIn(app.page);
  await app.firstRun();
  await app.tap('Settings');
  await failing(app.page, 'setItem');
  await app.chooseCountry('Austria');
  await app.sees('Not saved, try again', 'United Kingdom');
});

test('a checked vehicle keeps its type and unit, and is deleted only when that works', async ({
  app,
}) => {
  await handIn(app.page);
  await app.firstRun();
  await app.addVehicle();
  await app.quickCheck('100', 5);
  await app.tap('Edit');
  await expect(app.role('radio', 'Motorcycle')).toBeDisabled();
  await expect(app.role('radio', 'km')).toBeDisabled();
  await app.field('Name').fill('Runabout');
  await app.tap('Save');
  await app.sees('Runabout', '100 mi');
  const address = app.page.url();

  await failing(app.page, 'deleteVehicle');
  await app.tap('Edit');
  await app.confirm('Delete vehicle');
  await app.sees('Not deleted, try again');
  await failing(app.page);
  await app.tap('Cancel');
  await app.confirm('Delete vehicle');
  await app.sees('Add your first vehicle');
  await app.page.goto(address);
  await app.sees('Vehicle not found');
  await app.tap('Go to your vehicles');
  await app.sees('Add your first vehicle');
});

test('damaged settings and a damaged draft lead to first run, with the vehicles intact', async ({
  app,
}) => {
  await app.begin();
  await app.page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => localStorage.setItem(key, '{"v')),
  );
  await app.firstRun();
  await app.sees('Hatchback');
});

test('a newer database gets a clear screen', async ({ app }) => {
  await handIn(app.page, { newerDatabase: true });
  await app.page.goto('/');
  await app.sees('Update Wearline', 'It has not been touched.');
});

test('a second tab says so, and opens once the first has closed', async ({ app, context }) => {
  await app.firstRun();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await app.page.close();
  await second.getByRole('button', { name: 'Reload' }).click();
  await expect(second.getByText('Add your first vehicle')).toBeVisible();
});

test('a failed read can be tried again, and a crash reaches the monitor', async ({ app }) => {
  await handIn(app.page);
  await app.firstRun();
  await app.addVehicle();
  await app.quickCheck('', 5);
  await failing(app.page, 'wearHistory');
  await app.tap('History and wear trend');
  await app.sees('This could not be loaded');
  await failing(app.page);
  await app.page.evaluate(() => (globalThis.world.wearHistory = { tires: null }));
  await app.tap('Try again');
  await app.sees('Something went wrong');
  expect(await fromWorld(app.page, 'reported')).toEqual([
    expect.stringMatching(/^TypeError: render failed/),
  ]);
  expect(app.complaints.splice(0)).toEqual([expect.stringContaining('TypeError')]);
  await app.tap('Reload');
  await app.sees('A trend needs');
});

test('going back from a changed vehicle form asks first', async ({ app }) => {
  await app.firstRun();
  await app.addVehicle();
  await app.tap('Edit');
  await app.role('switch', 'Winter tires').click();
  await app.tap('Back', 'Keep editing');
  await expect(app.role('switch', 'Winter tires')).toBeChecked();
  await app.tap('Back', 'Discard', 'Edit');
  await expect(app.role('switch', 'Winter tires')).not.toBeChecked();
});
