import { newDraft } from '../../src/core/draft/draft';
import { withAnswer, withEntry, withTire, withTyped } from '../../src/core/draft/edits';
import { toCheck } from '../../src/core/draft/to-check';
import { fromMm } from '../../src/core/depth/units';
import { GROOVES } from '../../src/core/vehicle';

// prettier-ignore
const TAPS = [[600, 400], [600, 900], [600, 900], [600, 838]];

export const vehicleOf = (overrides) => ({
  id: 'car',
  name: 'Hatchback',
  type: 'car',
  hasSpare: false,
  winterTires: false,
  distanceUnit: 'km',
  createdAt: '2026-01-01T09:00:00.000Z',
  ...overrides,
});

/** `given` is mm on a gauge, answers such as "us-penny:covered bar:above", or a case's reading. */
function enter(draft, slot, given, type) {
  if (given === null) return withEntry(draft, slot, { skipped: true });
  if (typeof given === 'number') return enter(draft, slot, { gauge: `${given}`, unit: 'mm' });
  if (typeof given === 'string') return enter(draft, slot, { answers: given.split(' ') }, type);
  if ('gauge' in given) return withTyped(draft, slot, { text: given.gauge, unit: given.unit });
  if ('photoMm' in given) {
    const { photoMm, errorMm = 0.5, photoName = null } = given;
    const estimate = { valueNm: fromMm(photoMm), errorNm: fromMm(errorMm) };
    const photo = { ...estimate, coinId: 'us-quarter', taps: TAPS, photoName };
    return withEntry(draft, slot, { photo });
  }
  return given.answers
    .map((answer) => answer.split(':'))
    .reduce((next, [test, outcome]) => withAnswer(next, slot, { test, outcome }, type), draft);
}

/** Builds a draft through the same edits that the screens make. */
export function draftOf(tires, options = {}) {
  const { id = 'check', vehicleId = 'car', type = 'car', date = '2027-06-15' } = options;
  let draft = newDraft(id, vehicleId, new Date(`${date}T12:00`));
  for (const [position, readings] of Object.entries(tires)) {
    for (const [index, given] of readings.entries()) {
      draft = enter(draft, { position, groove: GROOVES[index] }, given, type);
    }
  }
  for (const [position, extras] of Object.entries(options.extras ?? {})) {
    const condition = { cracks: null, bulge: null, cords: null, object: null, ...extras.condition };
    draft = withTire(draft, position, { ...extras, condition });
  }
  const { odometer, deepConfirmed = true } = options;
  return { ...draft, odometerText: `${odometer ?? ''}`, deepConfirmed };
}

export function checkOf(tires, options = {}) {
  const { country = 'GB', vehicleId = 'car', type = 'car', winter = false } = options;
  const vehicle = vehicleOf({
    id: vehicleId,
    type,
    winterTires: winter,
    hasSpare: 'SPARE' in tires,
  });
  return toCheck(draftOf(tires, options), vehicle, country);
}

export const allRound = (mm) =>
  Object.fromEntries(['FL', 'FR', 'RR', 'RL'].map((position) => [position, [mm, mm, mm]]));

export const in32nds = (value) => ({ gauge: `${value}`, unit: '32nds' });
