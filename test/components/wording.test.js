import { presentCheck } from '../../src/components/words/check';
import { coinFacts } from '../../src/components/words/coin';
import { reasoningText } from '../../src/components/words/groove';
import { lowestDepthText } from '../../src/components/words/tire';
import { allRound, checkOf, in32nds } from '../support/build';
import { plain, wordsIn } from '../support/words';

const present = (tires, options) => presentCheck(wordsIn(options?.unit), checkOf(tires, options));
const US = { country: 'US', unit: '32nds' };
const AT_WINTER = { country: 'AT', winter: true };

test.each([
  [
    { FL: [1], RR: [0.5] },
    {},
    'Rear right is under the legal minimum. Replace this tire now. The same goes for front left.',
  ],
  [{ FL: [1.7] }, {}, 'Front left may be under the legal minimum. It needs replacing either way.'],
  [{ FL: [in32nds(4)] }, US, 'Legal, and at the recommended line: start planning to replace it.'],
  [
    { FL: [2.2], RL: [3] },
    {},
    'plan to replace it. Check again comes from rear left, where a reading crosses the recommended line (3 mm).',
  ],
  [
    { FL: [3.5] },
    AT_WINTER,
    'Front left is under the winter minimum. Too worn for the dates and roads',
  ],
  [{ FL: [3.5] }, AT_WINTER, 'from 1 November to 15 April'],
  [{ FL: [3.5] }, AT_WINTER, 'the all-year minimum is 1.6 mm.'],
  [
    { FL: [1.2] },
    { country: 'MX' },
    'under wear-bar height. Replace this tire now. That height is not a law, and the local law may differ.',
  ],
  [
    { FL: ['bar:flush'] },
    { country: 'AU' },
    'Front left is worn to its wear bars. Replace this tire now.',
  ],
  [allRound(5), {}, 'Every tire checked is at least 1.7 mm above the recommended line.'],
  [{ FL: [6], FR: [5] }, {}, 'Front right has the least tread, and is at least 1.7 mm above'],
  [{}, {}, 'No groove was measured.'],
])('the headline for %j under %j says "%s"', (tires, options, text) => {
  const { lead, rest } = present(tires, options).headline;
  expect(plain(`${lead} ${rest}`)).toContain(text);
});

test.each([1.2, 1.6, 2.2, 3, 'jpy-100:shows'])(
  'advice for %j under a fallback never speaks of what is legal',
  (reading) => {
    const { headline, tires } = present({ FL: [reading] }, { country: 'MX' });
    expect(JSON.stringify([headline, tires[0].advice, tires[0].doubt?.text])).not.toMatch(/legal/i);
  },
);

test('a gauge on a line that is both lines gets the answer for the legal limit', () => {
  expect(present({ FL: [4.1] }, AT_WINTER).tires[0].advice).toContain(
    'At the legal limit: replace it, or have a shop measure it.',
  );
});

test('a doubt that cannot change the advice asks for no more measuring', () => {
  const { doubt } = present({ FL: [2, 'bar:above'] }).tires[0];
  expect(doubt).toMatchObject({
    remedies: [],
    text: expect.stringContaining('no need to measure it again'),
  });
});

test('a motorcycle has left and right grooves, and its own caveats', () => {
  const { tires, flags, lines } = present(
    { F: [4, 2, 4], R: [4, 6, 6] },
    { country: 'JP', type: 'motorcycle' },
  );
  expect(tires[0].notes[0]).toMatch(/common on a motorcycle.*have a shop check\.$/);
  expect(tires[1].notes[0]).toMatch(/^The left edge/);
  expect(flags).toEqual(['The front is more worn than the rear. That is common on a motorcycle.']);
  expect(lines[1].scope).toContain('manual decides');
});

test.each(['krw-100', 'brl-1'])('%s never gets a figure', (coin) => {
  for (const outcome of ['replace', 'keep']) {
    const {
      check,
      tires: [tire],
    } = present({ FL: [`${coin}:${outcome}`] });
    const why = reasoningText(wordsIn(), tire.assessment.grooves[0], check);
    const texts = [
      lowestDepthText(wordsIn(), tire.assessment, check),
      tire.advice,
      tire.grooves[0].view.value,
      why,
      coinFacts(wordsIn(), coin),
    ];
    expect(texts.join()).not.toMatch(/\d\s?mm|\/32/);
    expect(tire.grooves[0].view.value).toBe('no mm figure');
  }
});
