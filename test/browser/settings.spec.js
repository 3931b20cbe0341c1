import { expect, test } from './support/fixtures';

test.describe('with no usable region', () => {
  test.use({ locale: 'es-419' });

  test('first run asks for the country, and takes the units from it', async ({ app }) => {
    await app.page.goto('/');
    await app.tap('Get started');
    await app.sees('Choose your country first.');
    await app.chooseCountry('United Kingdom');
    await expect(app.page.getByRole('radio', { checked: true })).toHaveText(['mm', 'mi']);
  });
});

test('the legal table starts with the current country, and can be searched', async ({ app }) => {
  await app.firstRun('Sweden');
  await app.tap('Settings', /^Legal table/);
  await expect(app.page.getByRole('heading', { level: 2 }).first()).toHaveText('Sweden');
  await app.sees('“Secondary source” means');
  await app.field('Search countries').fill('czech republic');
  await app.sees(
    'Cars, winter',
    'Act 361/2000 Sb., § 40a · checked 7 Jan 2027',
    '2011 text · Read at https://',
  );
  await app.field('Search countries').fill('Atlantis');
  await app.sees('No country matches.');
});

test('the reminder is set for 30 days after the check', async ({ app, context }) => {
  await context.grantPermissions(['notifications']);
  await app.page.clock.setFixedTime('2027-01-07T12:00');
  await app.firstRun();
  await app.addVehicle();
  await app.quickCheck('', 5);
  await app.tap('Back', 'Settings');
  await app.role('switch', 'Remind me to check').click();
  await app.sees('Next reminder: 6 Feb 2027.');
});

test('the reminder reverts with a note when notifications are denied', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.firstRun();
  await app.tap('Settings');
  await app.role('switch', 'Remind me to check').click();
  await app.sees('Notifications are turned off for Wearline');
  await expect(app.role('switch', 'Remind me to check')).not.toBeChecked();
});
