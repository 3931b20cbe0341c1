import { ANY_DEPTH, band, intersect, isLower, type Range } from '../depth/range';
import { COINS, type CoinId } from '../tables/coins';
import type { VehicleType } from '../vehicle';

/** A coin, or the tire's own wear bars. */
export type Test = CoinId | 'bar';

export const OUTCOMES = [
  'shows',
  'partly',
  'covered',
  'flush',
  'above',
  'replace',
  'keep',
  'unclear',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Answer {
  test: Test;
  outcome: Outcome;
}

/** 49 CFR 571.139 S5.4 for cars, and 571.119 S6.4 for motorcycles. */
export const WEAR_BAR_MM: Record<VehicleType, number> = { car: 1.6, motorcycle: 0.8 };

/** The depths that each outcome of a test stands for. Empty for a coin that gives no figure. */
export function bandsOf(test: Test, type: VehicleType): Partial<Record<Outcome, Range>> {
  if (test === 'bar') {
    return { flush: band(0, WEAR_BAR_MM[type]), above: band(WEAR_BAR_MM[type], null) };
  }
  const bands = Object.entries(COINS[test].bands ?? {});
  return Object.fromEntries(bands.map(([key, mm]) => [key, band(mm.fromMm, mm.underMm)]));
}

export const givesFigure = (test: Test) => test === 'bar' || COINS[test].bands !== null;

/** A groove's answers, oldest first, after one more. */
export function addAnswer(earlier: readonly Answer[], answer: Answer): Answer[] {
  const others = earlier.filter(({ test }) => test !== answer.test);
  if (givesFigure(answer.test)) return [...others.filter(({ test }) => givesFigure(test)), answer];
  return answer.outcome === 'unclear' && others.length > 0 ? others : [answer];
}

/** What the answers say together. Where one contradicts those before it, the shallower stands. */
export function combineAnswers(answers: readonly Answer[], type: VehicleType) {
  let range = ANY_DEPTH;
  let contradictory = false;
  for (const { test, outcome } of answers) {
    const next = bandsOf(test, type)[outcome] ?? ANY_DEPTH;
    if (isLower(next, range)) [range, contradictory] = [next, true];
    else if (isLower(range, next)) contradictory = true;
    else range = intersect(range, next);
  }
  return { range, contradictory };
}
