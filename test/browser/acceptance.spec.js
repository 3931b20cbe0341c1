import { expect, test } from './support/fixtures';
import { print } from './support/print';
import { handIn } from './support/stand-ins';

const TIRES = ['Front left', 'Front right', 'Rear right', 'Rear left'];
const UK_SOURCE =
  'Road Vehicles (Construction and Use) Regulations 1986, reg. 27 · checked 7 Jan 2027';

test('1: a fresh install asks for the first vehicle', async ({ app }) => {
  await app.firstRun();
  await app.sees('Add your first vehicle');
  await expect(app.page.getByRole('button')).toHaveText(['', 'Add vehicle']);
});

test('2: with 20 vehicles, Add is disabled and says why', async ({ app }) => {
  await app.firstRun();
  for (let count = 1; count <= 20; count += 1) {
    await app.addVehicle({ name: `Van ${count}` });
    await app.tap('Back');
  }
  await expect(app.button('Add vehicle')).toBeDisabled();
  await app.sees('Wearline keeps up to 20 vehicles');
});

test('3: 1,7 mm in the UK is Check again, and is still there after a reload', async ({ app }) => {
  await app.begin('United Kingdom');
  await app.field('Depth').fill('1,7');
  await app.sees('Check again', '1.45–1.95 mm');
  await app.gauge('1,7', ...Array(11).fill(5));
  await expect(app.card('Front left')).toContainText('Check again');
  await app.save();
  await app.page.goto('/');
  await app.tap(/^Hatchback.*Check again/, /No odometer, Check again$/);
  await expect(app.card('Front left')).toContainText('Check again');
  for (const tire of TIRES.slice(1)) await expect(app.card(tire)).toContainText('Good');
  await app.sees(UK_SOURCE);
});

test('4: 5 mm all round is Good, with the UK source and date', async ({ app }) => {
  await app.begin('United Kingdom');
  await app.gauge(...Array(12).fill(5));
  for (const tire of TIRES) await expect(app.button(`${tire}, 5 mm, Good`)).toBeVisible();
  await app.sees(UK_SOURCE);
});

test('5: one worn edge points to alignment', async ({ app }) => {
  await app.begin();
  await app.gauge('2.0', '5.0', '5.0');
  await app.seeResult();
  await expect(app.card('Front left')).toContainText(
    'Alignment is a possible cause; have a shop check.',
  );
});

test('6: an Austrian winter tire at 3.5 mm is below the 4 mm line', async ({ app }) => {
  await app.begin('Austria', { winter: true });
  await app.gauge(3.5);
  await app.seeResult();
  await expect(app.role('heading', 'Below legal minimum')).toBeVisible();
  await expect(app.card('Lines used')).toContainText(/Winter minimum4.mmSecondary source/);
});

test('7: a 100 won that says replace is Below, with no figure', async ({ app }) => {
  await app.begin('South Korea');
  await app.tab('Coin');
  await app.sees('Can you see the whole hat?');
  await app.tap('Yes');
  await app.seeResult();
  await expect(app.card('Front left')).toContainText(/Below legal minimum.*no mm figure/);
  await expect(app.card('Front left')).not.toContainText(/\d.mm/);
});

test('8: DOT 2321 gives the week, year and age, and 6021 an error', async ({ app }) => {
  await app.page.clock.setFixedTime('2027-01-07T12:00');
  await app.begin();
  await app.tap('Condition and age');
  await app.field(/^DOT code/).fill('6021');
  await expect(app.page.getByRole('alert')).toContainText('the week, from 01 to 53');
  await app.field(/^DOT code/).fill('2321');
  await app.sees('Made in week 23 of 2021 · 5 years 7 months old');
});

async function twoChecks(app) {
  await app.firstRun('Germany');
  await app.addVehicle();
  await app.quickCheck('10,000', 6);
  await app.quickCheck('20,000', 5);
}

test('9: two checks give a rate, marked Low precision', async ({ app }) => {
  await twoChecks(app);
  await app.tap('History and wear trend');
  await expect(app.card('Front left')).toContainText('Low precision');
  await app.sees(
    '1.0 mm per 10,000 km',
    'Could be 0.5–1.5 mm',
    'About 20,000 km to the recommended line',
  );
});

test('10: a depth that went up gives Measure again, until the tire is marked as replaced', async ({
  app,
}) => {
  await twoChecks(app);
  await app.quickCheck('30,000', 6);
  await app.tap('History and wear trend');
  await expect(app.card('Front left')).toContainText('Measure again');
  await expect(app.card('Front left')).not.toContainText('per 10,000');
  await app.tap('Mark as replaced or moved: Front left', 'Done');
  await app.sees('A trend needs one more');
});

test('11: an unsaved result has no ad, and a saved one shares as a one-page PDF', async ({
  app,
  context,
}) => {
  await handIn(app.page, { ad: 'loaded' });
  await app.begin();
  await app.gauge(...Array(12).fill(5));
  await app.sees('Result · not saved yet');
  await expect(app.text('Advertisement')).toBeHidden();
  await app.save();
  await app.sees('Advertisement');
  const { pages, text } = await print(context, (await app.sharedReport()).html, 'A4');
  expect(pages).toBe(1);
  expect(text).toContain(UK_SOURCE);
});

test('12: a check is measured, saved and shared offline, with no request', async ({
  app,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));
  await app.firstRun();
  await app.page.waitForLoadState('networkidle');
  expect([...new Set(requests.splice(0).map((url) => new URL(url).origin))]).toEqual([baseURL]);
  await context.setOffline(true);
  await app.addVehicle();
  await app.startCheck();
  await app.gauge(...Array(12).fill(5));
  await app.save();
  await app.sharedReport();
  expect(requests).toEqual([]);
  // Chromium itself asks for the tab's icon whenever the address changes.
  app.complaints = app.complaints.filter((text) => !text.endsWith('/favicon.ico'));
});
