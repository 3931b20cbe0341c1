import type { Range } from '../depth/range';
import { NM_PER, type DepthUnit, type Nm } from '../depth/units';
import type { Reading } from '../reading/reading';
import { lineFor } from './groove';
import type { LineDepths } from './lines';

const hundredths = (depthNm: Nm, unit: DepthUnit) => (depthNm * 100) / NM_PER[unit];

/** A line as it is printed: in `unit`, to two decimals. */
export function shownLine(lineNm: Nm, unit: DepthUnit): number {
  return Math.round(hundredths(lineNm, unit)) / 100;
}

/** A depth as it is printed: rounded, but never onto the other side of a printed line. */
export function shownDepth(depthNm: Nm, unit: DepthUnit, decimals: 1 | 2, lines: LineDepths) {
  const step = 10 ** (2 - decimals);
  let shown = Math.round(hundredths(depthNm, unit) / step) * step;
  for (const lineNm of [lines.legalNm, lines.recommendedNm]) {
    const isUnder = depthNm < lineNm;
    const looksUnder = shown / 100 < shownLine(lineNm, unit);
    if (isUnder !== looksUnder) shown += isUnder ? -step : step;
  }
  return shown / 100;
}

/** An "at least" figure, rounded down to one decimal. */
export function shownMargin(marginNm: Nm, unit: DepthUnit): number {
  return Math.floor(hundredths(marginNm, unit) / 10) / 10;
}

/** A reading's range as drawn and printed. A landmark that counts as a line sits on that line. */
export function shownRange(reading: Reading, lines: LineDepths): Range {
  const snap = (endNm: Nm) =>
    [lines.legalNm, lines.recommendedNm].find((line) => lineFor(reading, line) === endNm) ?? endNm;
  const { range } = reading;
  return { ...range, lowNm: snap(range.lowNm), highNm: snap(range.highNm) };
}
