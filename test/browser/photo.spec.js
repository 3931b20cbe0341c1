import { PICTURE } from './support/coin-video';
import { expect, test } from './support/fixtures';
import { failing, handIn } from './support/stand-ins';

async function takePhoto(app) {
  await app.begin();
  await app.useQuarterPhoto();
  await app.openCamera();
  await app.tap('Take photo');
}

async function expectRangeToHold(app, mm) {
  const [value, error] = (await app.text(/ ± /).innerText()).match(/[\d.]+/g).map(Number);
  expect(Math.abs(value - mm)).toBeLessThanOrEqual(error);
  expect(error).toBeLessThanOrEqual(1);
}

for (const [grooveMm, verdict] of [
  [0.7, 'Below legal minimum'],
  [1.6, 'Check again'],
  [6.5, 'Good'],
]) {
  test.describe(`a groove of ${grooveMm} mm`, () => {
    test.use({ grooveMm });

    test('gets a range that holds its depth', async ({ cameraApp: app }) => {
      await takePhoto(app);
      await app.tapPhoto(PICTURE.coinMm, 0, 0, grooveMm);
      await expectRangeToHold(app, grooveMm);
      await app.tap('Use this reading');
      await app.sees('Front left · inner groove', verdict);
    });
  });
}

test('an impossible tap names its point, which is dragged right under the loupe', async ({
  cameraApp: app,
}) => {
  await takePhoto(app);
  await app.tapPhoto(PICTURE.coinMm, 0);
  await app.tap('It is at the rim bottom');
  await app.tapPhoto(15);
  await app.sees('Move point 4 down to the tread surface.');
  await expect(app.button('Use this reading')).toBeDisabled();

  const [x, y] = await app.onPhoto(4.5);
  await app.page.mouse.move(...(await app.onPhoto(15)));
  await app.page.mouse.down();
  await app.page.mouse.move(x, y, { steps: 8 });
  const loupe = app.page.getByTestId('loupe');
  const [box, magnified, photo] = await Promise.all(
    [
      loupe,
      loupe.locator('img'),
      app
        .role('img', /^Your photo/)
        .locator('img')
        .first(),
    ].map((part) => part.boundingBox()),
  );
  expect(box.y + box.height).toBeLessThan(y - 30);
  expect(magnified.width / photo.width).toBeCloseTo(3);
  if (process.env.SCREENSHOTS)
    await app.page.screenshot({ path: `${process.env.SCREENSHOTS}/loupe.png` });
  await app.page.mouse.up();
  await expectRangeToHold(app, 4.5);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the photo and places no point', async ({ cameraApp: app }) => {
    await takePhoto(app);
    const span = async () => (await app.onPhoto(0))[1] - (await app.onPhoto(PICTURE.coinMm))[1];
    const before = await span();
    const [x, y] = await app.onPhoto(12);
    const session = await app.page.context().newCDPSession(app.page);
    const touch = (type, apart) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: apart
          ? [
              { id: 0, x: x - apart, y },
              { id: 1, x: x + apart, y },
            ]
          : [],
      });
    await touch('touchStart', 30);
    for (let apart = 35; apart <= 100; apart += 5) await touch('touchMove', apart);
    await touch('touchEnd');
    await expect.poll(span).toBeGreaterThan(before * 1.5);
    await app.sees('Tap the top of the coin’s rim.');
  });
});

test('the timer counts down, can be cancelled, and takes the photo', async ({ cameraApp: app }) => {
  await takePhoto(app);
  await app.tap('Retake', '10 s timer');
  await expect(app.page.getByRole('timer')).toHaveText(/^[89]$/);
  await app.tap('Cancel timer');
  await expect(app.page.getByRole('timer')).toBeHidden();
  await app.tap('10 s timer');
  await app.sees('Tap the top of the coin’s rim.');
});

test('photos outlast a reload and a failed save, and go with their reading or check', async ({
  cameraApp: app,
}) => {
  const expectPhotos = (count) => expect.poll(() => app.photoCount()).toBe(count);
  await handIn(app.page);
  await app.begin();
  await app.useQuarterPhoto();
  await app.photoReading(4.5);
  await app.photoReading(4.5);
  await expectPhotos(1);
  await app.next();
  await app.tab('Wear bars');
  await app.tap('No', 'Next groove');
  await app.tab('Gauge');
  await app.gauge(5);
  await app.seeResult();
  await failing(app.page, 'saveCheck');
  await app.tap('Save');
  await app.sees('Not saved, try again');
  await app.page.reload();
  await app.save();
  await app.page.reload();
  await app.tap('Why this verdict: Front left');
  await app.sees('Photo ruler: ', 'Wear bars: tread above the bar', 'Gauge: 5');
  await expect(app.role('img', 'The photo of the inner groove')).toBeVisible();
  await app.confirm('Delete');
  await expectPhotos(0);

  await app.startCheck();
  await app.useQuarterPhoto();
  await app.photoReading(4.5);
  await app.tap('Back');
  await app.confirm('Discard');
  await expectPhotos(0);
});

test('a photo that cannot be stored does not cost its reading', async ({ cameraApp: app }) => {
  await handIn(app.page);
  await takePhoto(app);
  await app.tapPhoto(PICTURE.coinMm, 0, 0, 4.5);
  await failing(app.page, 'keep');
  await app.tap('Use this reading', 'Keep just the reading');
  await app.seeResult();
  await app.save();
  await app.tap('Why this verdict: Front left');
  await app.sees('Photo ruler: ', 'The photo is not on this phone.');
});

test('a denied camera is explained, and the gauge still works', async ({ cameraApp: app }) => {
  await app.page.context().clearPermissions();
  await app.page.context().grantPermissions([]);
  await app.begin();
  await app.tab('Photo ruler');
  await app.sees('not allowed to use the camera', 'Open phone settings');
  await app.tab('Gauge');
  await app.gauge(5);
  await app.sees('Inner: 5 mm');
});

test('a missing camera is explained, and a coin still works', async ({ app }) => {
  await app.page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await app.begin();
  await app.tab('Photo ruler');
  await app.sees('No camera is available.');
  await app.tab('Coin');
  await app.tap('No');
  await app.sees('2.7 mm or more');
});
