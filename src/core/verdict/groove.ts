import { band, deepestNm, type Range } from '../depth/range';
import { fromMm, type Nm } from '../depth/units';
import { hasOutcome, hasValue, type Reading } from '../reading/reading';
import type { Basis, LineDepths } from './lines';

/** Lowest first. */
export const ZONES = ['below', 'plan', 'good'] as const;
type Zone = (typeof ZONES)[number];

/** Worst first. */
const VERDICTS = ['below', 'check-again', 'plan', 'good'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Zones {
  worst: Zone;
  best: Zone;
}

export interface Judgement extends Zones {
  verdict: Verdict;
}

const LANDMARK_STEP_NM = fromMm(0.1);
/** What a won's or real's "keep" vouches for: enough for a summer tire only. */
const KEEP_RANGE = band(3, null);

/** A line as a reading meets it. Coin and bar landmarks are known only to 0.1 mm. */
export function lineFor(reading: Reading, lineNm: Nm): Nm {
  return hasValue(reading) ? lineNm : Math.round(lineNm / LANDMARK_STEP_NM) * LANDMARK_STEP_NM;
}

/** The range that a verdict rests on. For a won or a real it is never shown. */
export function judgedRange(reading: Reading): Range {
  return hasOutcome(reading, 'keep') ? KEEP_RANGE : reading.range;
}

export function zonesOf(reading: Reading, lines: LineDepths, winter: boolean): Zones {
  if (hasOutcome(reading, 'replace')) return { worst: 'below', best: 'below' };
  if (hasOutcome(reading, 'keep') && !winter) return { worst: 'good', best: 'good' };
  const zoneOf = (depthNm: Nm): Zone => {
    if (depthNm < lineFor(reading, lines.legalNm)) return 'below';
    return depthNm < lineFor(reading, lines.recommendedNm) ? 'plan' : 'good';
  };
  const range = judgedRange(reading);
  return { worst: zoneOf(range.lowNm), best: zoneOf(deepestNm(range)) };
}

export function judgeGroove(reading: Reading, basis: Basis): Judgement {
  const { worst, best } = zonesOf(reading, basis.lines, basis.winter);
  return { worst, best, verdict: worst === best ? worst : 'check-again' };
}

/** Null when nothing was measured. */
export function worstVerdict(items: readonly { verdict: Verdict | null }[]): Verdict | null {
  return VERDICTS.find((verdict) => items.some((item) => item.verdict === verdict)) ?? null;
}

/** Orders from the most worn: by the worst zone, then by the best. */
export function wearRank({ worst, best }: Zones): number {
  return ZONES.indexOf(worst) * ZONES.length + ZONES.indexOf(best);
}
