import { expect, test } from './support/fixtures';

test('changing the country re-evaluates an unsaved result, and never a saved one', async ({
  app,
}) => {
  await app.firstRun('Germany');
  await app.addVehicle({ winter: true });
  await app.quickCheck('', 3.5);
  await app.startCheck();
  await app.gauge(3.5);
  await app.seeResult();
  await app.tap('Country, Germany');
  await app.chooseCountry('Austria');
  await app.tap('Back');
  await expect(app.role('heading', 'Below legal minimum')).toBeVisible();
  await app.confirm('Discard');
  await app.tap(/No odometer/);
  await expect(app.role('heading', 'Plan replacement')).toBeVisible();
  await app.sees('StVZO');
});

test('tapping a tire goes to its details, which say why', async ({ app }) => {
  await app.begin();
  await app.gauge(...Array(11).fill(5), 2.4);
  await app.tap(/^Rear left, 2.4/);
  await expect(app.card('Rear left')).toBeInViewport({ ratio: 0.9 });
  await app.tap('Why this verdict: Rear left');
  for (const text of [
    'So the depth is 2.15–2.65 mm.',
    'is under the recommended line (3 mm)',
    'Central three-quarters',
    'Continental · checked',
    'on a wet road',
  ]) {
    await expect(app.card('Rear left')).toContainText(text);
  }
});

test.describe('a lower odometer names the earlier check', () => {
  test.beforeEach(async ({ app }) => {
    await app.firstRun();
    await app.addVehicle();
    await app.quickCheck('450000', 6);
    await app.startCheck('46000');
    await app.gauge(5);
    await app.seeResult();
    await app.tap('Save');
    await app.sees('That is lower than the 450,000 mi saved with the check of');
  });

  async function expectOdometers(app, odometers) {
    await app.sees('Saved check');
    await app.tap('Back');
    await expect(app.button(/ of 4 tires/)).toContainText(odometers);
  }

  test('which can be corrected', async ({ app }) => {
    await app.tap('Correct the earlier check');
    await app.field('Odometer').fill('45 000');
    await app.tap('Save with this value');
    await expect(app.field('Odometer')).toHaveValue('46000');
    await app.tap('Save with this value');
    await expectOdometers(app, ['46,000 mi', '45,000 mi']);
  });

  test('and can be changed', async ({ app }) => {
    await app.field('Odometer').fill('460000');
    await app.tap('Save with this value');
    await expectOdometers(app, ['460,000 mi', '450,000 mi']);
  });

  test('and can be left out', async ({ app }) => {
    await app.tap('Save without an odometer');
    await expectOdometers(app, ['No odometer', '450,000 mi']);
  });
});

test('a bulge and old age follow a good tire everywhere, with the age it had that day', async ({
  app,
}) => {
  const marks = 'Needs inspection, 10\\+ years old';
  await app.page.clock.setFixedTime('2027-01-07T12:00');
  await app.begin();
  await app.gauge(6);
  await app.tap('Condition and age');
  await app.answer('A bulge?', 'Yes');
  await app.field(/^DOT code/).fill('0116');
  await app.tap('Done');
  await app.seeResult();
  await app.sees('Get a tire shop inspection');
  await expect(app.button(new RegExp(`^Front left.*Good.*${marks}`))).toBeVisible();
  await app.save();
  await app.page.clock.setFixedTime('2029-03-01T12:00');
  await app.page.goto('/');
  await app.tap(new RegExp(`^Hatchback.*check due.*${marks}`), new RegExp(`^7 Jan 2027.*${marks}`));
  await app.sees('Found: a bulge.', 'Made in week 1 of 2016 · 11 years old');
});
