import table from '../data/guidance.json';
import type { DepthUnit } from '../depth/units';
import type { Sourced } from './source';

export interface RecommendedLine extends Sourced {
  id: string;
  tires: 'summer' | 'winter';
  /** Absent on a row that holds everywhere. The first row that fits is used. */
  countries?: string[];
  mm: number;
  quotedIn?: DepthUnit;
}

export interface Fact extends Sourced {
  fact: string;
}

export const RECOMMENDED_LINES = table.recommendedLines as RecommendedLine[];
/** Youngest first. */
export const AGE_ADVICE: (Fact & { years: number })[] = table.tireAge;
export const WHY_REPLACE_EARLY: Fact[] = table.whyReplaceEarly;
