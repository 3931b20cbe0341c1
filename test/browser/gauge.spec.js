import { expect, test } from './support/fixtures';

/** Counts every tap and key press from here on, as the page receives them. */
async function countInputs(page) {
  await page.evaluate(() => {
    globalThis.inputs = 0;
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => (globalThis.inputs += 1), true);
  });
  return () => page.evaluate(() => globalThis.inputs);
}

test('a car in whole 32nds takes at most 16 taps, with one question about deep tread', async ({
  app,
}) => {
  await app.firstRun('United States');
  await app.addVehicle();
  const inputs = await countInputs(app.page);
  await app.startCheck();
  await app.tap('13/32″', 'Yes, it is that deep');
  await app.tap(...[14, 13, 2, 3, 3, 4, 5, 5, 9, 9, 10].map((value) => `${value}/32″`));
  await app.save();
  expect(await inputs()).toBeLessThanOrEqual(16);
  await expect(app.card('Front right')).toContainText(
    'At the legal limit: replace it, or have a shop measure it.',
  );
  await expect(app.card('Rear right')).toContainText(
    'Legal, and at the recommended line: start planning to replace it.',
  );
});

test('twelve different values in mm take at most 52 key presses and taps', async ({ app }) => {
  const values = Array.from({ length: 12 }, (_, index) => (4.1 + index * 0.2).toFixed(1));
  await app.firstRun();
  await app.addVehicle();
  const inputs = await countInputs(app.page);
  await app.startCheck();
  for (const value of values) {
    await expect(app.field('Depth')).toBeFocused();
    await app.page.keyboard.type(value);
    await app.next();
  }
  await app.save();
  expect(await inputs()).toBeLessThanOrEqual(52);
  await app.sees(...values.map((value) => `${value} mm`));
});

test('Undo takes back a tap, and Same as last repeats one', async ({ app }) => {
  await app.begin('United States');
  await app.tap('7/32″', '1/32″');
  await app.sees('Center: 1/32″', 'Below legal minimum');
  await app.tap('Undo');
  await app.sees('Front left · center groove', 'Inner: 7/32″');
  await app.tap('Same as last groove');
  await app.sees('Front left · outer groove', 'Center: 7/32″');
});

test('bad text stays in the field with its cause, and half-typed text raises none', async ({
  app,
}) => {
  const alert = app.page.getByRole('alert');
  await app.begin();
  await app.next();
  await expect(alert).toHaveText('Type a depth, or choose Skip.');
  for (const key of '4/32 in') {
    await app.page.keyboard.type(key);
    await expect(alert).toBeHidden();
  }
  await app.sees('3.18 mm');
  await app.gauge('1.2.3');
  await expect(alert).toHaveText('There is more than one decimal mark.');
  await expect(app.field('Depth')).toHaveValue('1.2.3');
});

test('an unconfirmed 16 never passes a tire', async ({ app }) => {
  await app.begin();
  await app.gauge(2, 16);
  await app.tap('Change it');
  await app.seeResult();
  await expect(app.card('Front left')).toContainText('1 of 3 grooves');
  await app.tap('Save');
  await expect(app.button('Save without it')).toBeVisible();
  await app.tap('Front left · center groove, 16');
  await app.gauge(1.6);
  await expect(app.role('heading', 'Check again')).toBeVisible();
});

test('switching the unit rereads what was just typed, and rewrites nothing older', async ({
  app,
}) => {
  await app.begin();
  await app.field('Depth').fill('3');
  await app.role('radio', '32nds').click();
  await app.next();
  await app.seeResult();
  await app.tap(/^Inner, 3\/32″/);
  await app.role('radio', 'mm').click();
  await expect(app.field('Depth')).toHaveValue('3/32');
  await app.sees('2.38 mm');
});

test('on the room that a keyboard leaves, the field, the verdict and Next stay in view', async ({
  app,
}) => {
  await app.begin();
  await app.page.setViewportSize({ width: 375, height: 400 });
  await app.field('Depth').fill('1.7');
  for (const part of [
    app.field('Depth'),
    app.text('At the legal limit'),
    app.button('Next groove'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('skipped grooves and tires are counted beside the verdict', async ({ app }) => {
  await app.begin('Japan', { type: 'Motorcycle' });
  await app.tab('Skip');
  await app.tap('Skip the rest of this tire');
  await app.sees('Rear tire · left groove');
  await app.gauge(1.07, 1.85);
  await app.tab('Skip');
  await app.tap('Skip this groove');
  await expect(app.role('heading', 'Plan replacement')).toBeVisible();
  await app.sees('1 of 2 tires', '2 of 3 grooves', 'Not checked');
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the country is prefilled, and numbers and dates follow the locale', async ({ app }) => {
    await app.page.goto('/');
    await app.tap('Get started');
    await app.addVehicle({ winter: true });
    await app.startCheck('120.000');
    await app.gauge('3,5');
    await app.seeResult();
    await app.sees(
      'Plan replacement',
      '3,5 mm',
      '120.000 km · Germany',
      'StVZO § 36(3) · checked 7. Jan. 2027',
    );
  });
});

test('measuring a tire again replaces each value, and an emptied field keeps the old one', async ({
  app,
}) => {
  await app.begin();
  await app.gauge(5.5, 5.5, 0.5);
  await app.tap('Back', /^Front left/);
  for (const key of ['2', '2', 'Backspace']) {
    await expect(app.field('Depth')).toHaveJSProperty('selectionStart', 0);
    await app.page.keyboard.press(key);
    await app.page.keyboard.press('Enter');
  }
  await app.seeResult();
  await expect(app.card('Front left')).toContainText(/Inner2.mmCenter2.mmOuter0\.5.mm/);
});

test('a double tap does not carry a value over to the next tire', async ({ app }) => {
  await app.begin('United States');
  await app.tap('7/32″', '7/32″');
  await app.button('7/32″').dblclick();
  await app.seeResult();
  await expect(app.button('Front right, Not checked')).toBeVisible();
});

test('a reload carries on from the first open groove, or at the result', async ({ app }) => {
  await app.begin('Japan', { type: 'Motorcycle' });
  await app.gauge(2, 5, 5, 5);
  await app.page.reload();
  await app.sees('Rear tire · center groove');
  await app.gauge(5, 5);
  await app.page.reload();
  await expect(app.role('heading', 'Plan replacement')).toBeVisible();
});
