import { deepestNm } from '../depth/range';
import { bandsOf, type Test } from '../reading/answers';
import { answersOf, type Reading } from '../reading/reading';
import { countryOf } from '../tables/countries';
import { judgedRange, type Judgement } from './groove';
import type { Basis } from './lines';

export type Remedy = Test | 'photo' | 'gauge';

/** Why a groove got Check again, and the way on. */
export interface Doubt {
  crosses: 'legal' | 'recommended' | 'both';
  /** What could settle it. None for a gauge value, which would straddle again. */
  remedies: Remedy[];
}

function remediesFor(reading: Reading, basis: Basis): Remedy[] {
  if (reading.method === 'gauge') return [];
  if (reading.method === 'photo') return ['gauge'];
  const range = judgedRange(reading);
  const isNew = (test: Test) => answersOf(reading).every((answer) => answer.test !== test);
  const narrows = (test: Test) =>
    Object.values(bandsOf(test, basis.vehicleType)).some(
      ({ lowNm }) => lowNm > range.lowNm && lowNm <= deepestNm(range),
    );
  const atHand: Test[] = [...countryOf(basis.country).coins, 'bar'];
  const tests = atHand.filter((test) => isNew(test) && narrows(test));
  return tests.length > 0 ? tests : ['photo', 'gauge'];
}

export function doubtOf(reading: Reading, judgement: Judgement, basis: Basis): Doubt | null {
  if (judgement.verdict !== 'check-again') return null;
  const remedies = remediesFor(reading, basis);
  if (judgement.worst === 'plan') return { crosses: 'recommended', remedies };
  return { crosses: judgement.best === 'plan' ? 'legal' : 'both', remedies };
}
