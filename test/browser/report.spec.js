import { buildReport } from '../../src/components/report/report';
import { presentCheck } from '../../src/components/words/check';
import { allRound, checkOf } from '../support/build';
import { plain, wordsIn } from '../support/words';
import { expect, test } from './support/fixtures';
import { print } from './support/print';

const ALL_DAMAGE = { cracks: true, bulge: true, cords: true, object: true };

/** Five tires with every kind of note, as unlike each other as they can be, so that few are shared. */
const TIRES = {
  FL: ['jpy-100:shows gbp-20p:covered bar:above', 9.25, 7.75],
  FR: [{ photoMm: 6.3 }, { photoMm: 8.9 }, { photoMm: 3.4 }],
  RR: [4.15, 5.75, 5.05],
  RL: [8.25, 6.35, 8.25],
  SPARE: [5.45, 6.15, 'us-quarter:covered jpy-100:shows eur-1:covered'],
};
const extras = {
  FL: { condition: ALL_DAMAGE, dotText: '2315', restart: true },
  FR: { condition: { ...ALL_DAMAGE, cracks: false }, dotText: '1119', restart: true },
  RR: { condition: { ...ALL_DAMAGE, bulge: false }, dotText: '1012' },
  RL: { condition: { ...ALL_DAMAGE, cords: false }, dotText: '0920', restart: true },
  SPARE: { condition: { ...ALL_DAMAGE, object: false }, dotText: '0801', restart: true },
};

for (const format of ['A4', 'Letter']) {
  for (const [country, unit] of [
    ['NO', '32nds'],
    ['AT', 'mm'],
  ]) {
    test(`the fullest report for ${country} is one ${format} page, with room to spare`, async ({
      context,
    }, testInfo) => {
      const check = checkOf(TIRES, { country, winter: true, odometer: 9_999_999, extras });
      const { html } = buildReport(wordsIn(unit), check, 'W'.repeat(40));
      const page = await print(context, html, format, testInfo.outputPath('report.pdf'));
      expect(page).toMatchObject({ pages: 1, clipped: 0 });
      expect(page.filled).toBeLessThanOrEqual(0.85);
      expect(page.smallestType).toBeGreaterThanOrEqual(8);

      const view = presentCheck(wordsIn(unit), check);
      const onScreen = [
        view.headline.lead,
        view.circumstances,
        ...view.flags,
        ...view.tires.flatMap((tire) => [
          tire.advice,
          tire.made,
          ...tire.notes,
          ...tire.grooves.flatMap(({ view: groove }) => [groove.range, groove.method]),
        ]),
        ...view.lines.flatMap((line) => [line.scope, line.source, ...line.badges]),
      ];
      expect(onScreen.filter((text) => !page.text.includes(plain(text)))).toEqual([]);
    });
  }
}

test('a report stays on one page as it fills up, whichever size of type it gets', async ({
  context,
}) => {
  const sizes = new Set();
  for (let step = 0; step < 36; step += 1) {
    const firstOf = (all, count) => Object.fromEntries(Object.entries(all).slice(0, count));
    const tires = { ...allRound(6), SPARE: [6, 6, 6], ...firstOf(TIRES, Math.floor(step / 6)) };
    const options = {
      country: 'DE',
      winter: true,
      extras: firstOf(extras, step % 6),
    };
    const { html } = buildReport(wordsIn(), checkOf(tires, options), 'W'.repeat(40));
    const { filled, smallestType } = await print(context, html, 'Letter');
    expect(filled).toBeLessThanOrEqual(0.85);
    sizes.add(smallestType);
  }
  expect(sizes.size).toBe(2);
});

test('a vehicle’s name prints as typed, and makes a safe file name', async ({
  app,
  context,
}, testInfo) => {
  const name = '<b>"A&B"/..';
  await app.page.clock.setFixedTime('2027-01-07T12:00');
  await app.begin('United Kingdom', { name });
  await app.gauge(1.7, 3.6, 3.9, 2.6, 2.7, 2.7, 5.3, 5.5, 5.4, 5.1, 5.4, 5.2);
  await app.save();
  const { html, fileName } = await app.sharedReport();
  expect((await print(context, html, 'A4', testInfo.outputPath('report.pdf'))).text).toContain(
    name,
  );
  expect(fileName).toBe('Tire check b A B 2027-01-07.pdf');
});
