import { PICTURE } from './coin-video';

async function setUp(app, stop) {
  await app.page.goto('/');
  await app.sees('Are your tires legal?');
  await stop('first-run');
  await app.tap(/^Country: /);
  await app.sees('Afghanistan');
  await stop('countries');
  await app.tap('United Kingdom', 'Get started');
  await app.sees('Add your first vehicle');
  await stop('no-vehicles');
  await app.tap('Add vehicle', 'Save');
  await stop('vehicle-form');
  await app.tap('Back');
  await app.addVehicle({ name: 'Family hatchback', spare: true });
  await stop('new-vehicle');
  await app.quickCheck('29400', 6, 6, 6, 2);
  await app.startCheck('42,180');
}

async function photoRuler(app, stop) {
  await app.useQuarterPhoto();
  await stop('photo-tab');
  await app.openCamera();
  await stop('camera');
  await app.tap('Take photo');
  await app.tapPhoto(PICTURE.coinMm, 0);
  await stop('taps');
  await app.tapPhoto(0, 4.5);
  await stop('taps-done');
  await app.tap('Use this reading');
  await app.next();
}

async function measure(app, stop) {
  await app.field('Depth').fill('1.7');
  await stop('gauge');
  await app.gauge(1.7, 3.6, 39);
  await stop('gauge-error');
  await app.gauge(3.9, 26 / 2);
  await stop('confirm-deep');
  await app.tap('Change it');
  await app.field('Depth').fill('');
  await app.role('radio', '32nds').click();
  await app.tap('6/32″', '7/32″');
  await stop('pad');
  await app.role('radio', 'mm').click();
  await app.tab('Coin');
  await stop('coin');
  await app.tap(/^Change coin/);
  await stop('coins');
  await app.tap('Cancel', 'Yes');
  await stop('coin-answered');
  await app.tap('Try the wear bars');
  await stop('bars');
  await app.tap('No');
  await app.next();
  await photoRuler(app, stop);
  await app.tap('Condition and age');
  await app.answer('A bulge?', 'Yes');
  await app.field('DOT code, last four digits').fill('2315');
  await stop('extras');
  await app.tap('Done');
  await app.tab('Skip');
  await stop('skip');
  await app.tap('Back');
  await stop('picker');
}

async function review(app, stop) {
  await app.tap('See result', 'Why this verdict: Front left');
  await stop('result');
  await app.tap('Discard');
  await stop('discard');
  await app.tap('Cancel');
  await app.save();
  await app.tap('Why this verdict: Rear right');
  await stop('saved');
  await app.tap(/^Odometer/);
  await app.field('Odometer').fill('4218');
  await app.tap('Save with this value');
  await app.sees('That is lower than');
  await stop('odometer');
  await app.tap('Cancel', 'Back');
  await stop('vehicle');
  await app.tap('History and wear trend');
  await app.sees('Low precision');
  await stop('history');
  await app.tap('Mark as replaced or moved: Front right');
  await stop('replaced');
  await app.tap('Cancel', 'Back', 'Back');
  await stop('vehicles');
}

async function settings(app, stop) {
  await app.tap('Settings');
  await stop('settings');
  await app.tap(/^Legal table/);
  await app.sees('Your country');
  await stop('legal');
  await app.tap('Back', 'About and privacy');
  await stop('about');
  await app.page.goto('/nowhere');
  await app.sees('Nothing here');
  await stop('not-found');
}

/** Visits every screen and dialog, and calls `stop` with the name of each. */
export async function tour(app, stop) {
  for (const leg of [setUp, measure, review, settings]) await leg(app, stop);
}
