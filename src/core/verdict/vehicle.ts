import type { Tire } from '../check';
import type { Advice } from './advice';
import { flagsOf, type Flag } from './flags';
import { wearRank, worstVerdict, type Verdict } from './groove';
import type { Basis } from './lines';
import { assessTire, type TireAssessment } from './tire';

export type MeasuredTire = TireAssessment & { advice: Advice };

export interface Assessment {
  /** Null when nothing was measured. */
  verdict: Verdict | null;
  tires: TireAssessment[];
  /** The measured tires, the most worn first. */
  byWear: MeasuredTire[];
  flags: Flag[];
}

const lowestNm = (tire: MeasuredTire) =>
  Math.min(...tire.grooves.map(({ reading }) => reading.range.lowNm));

/** The verdict engine's entry: everything that follows from a check's readings. */
export function assessCheck(check: Basis & { tires: Tire[] }): Assessment {
  const tires = check.tires.map((tire) => assessTire(tire, check));
  const byWear = tires
    .filter((tire): tire is MeasuredTire => tire.advice !== null)
    .sort((a, b) => wearRank(a.advice) - wearRank(b.advice) || lowestNm(a) - lowestNm(b));
  return { verdict: worstVerdict(tires), tires, byWear, flags: flagsOf(check.tires) };
}
