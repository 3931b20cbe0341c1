import { fromMm, type Nm } from '../depth/units';
import { hasOutcome, type Reading } from '../reading/reading';
import { lineFor, ZONES, zonesOf, type Zones } from './groove';
import type { Basis, LineDepths } from './lines';

type AdviceCode =
  | 'replace'
  | 'worn-to-bars'
  | 'not-for-winter'
  | 'replace-either-way'
  | 'cannot-tell'
  | 'plan'
  | 'maybe-plan'
  | 'good';

/** What to tell the driver about one groove, or about a whole tire. */
export interface Advice extends Zones {
  code: AdviceCode;
  /** The line that a deciding gauge value sits on. Measuring again would not move it off. */
  gaugeAt: 'legal' | 'recommended' | null;
  /** For a good tire with a figure: how far above the recommended line it is at least. */
  marginNm: Nm | null;
}

function lowestZones(readings: Reading[], lines: LineDepths, winter: boolean): Zones {
  const all = readings.map((reading) => zonesOf(reading, lines, winter));
  const lowest = (end: keyof Zones) => ZONES.find((zone) => all.some((each) => each[end] === zone));
  return { worst: lowest('worst'), best: lowest('best') } as Zones;
}

/** A winter row condemns a tire only for its own dates and roads. */
function failsOnlyInWinter(readings: Reading[], { lines, winter }: Basis): boolean {
  if (!lines.allYearRule) return false;
  const allYear = { ...lines, legalNm: fromMm(lines.allYearRule.minMm) };
  return lowestZones(readings, allYear, winter).worst !== 'below';
}

function codeFor(readings: Reading[], { worst, best }: Zones, basis: Basis): AdviceCode {
  if (best === 'below') return failsOnlyInWinter(readings, basis) ? 'not-for-winter' : 'replace';
  if (readings.some((reading) => hasOutcome(reading, 'flush'))) return 'worn-to-bars';
  if (worst === 'below') return best === 'plan' ? 'replace-either-way' : 'cannot-tell';
  if (worst === 'plan') return best === 'plan' ? 'plan' : 'maybe-plan';
  return 'good';
}

function gaugeLine(readings: Reading[], tire: Zones, basis: Basis): Advice['gaugeAt'] {
  if (tire.worst === tire.best) return null;
  const gaugeDecides = readings.some(
    (reading) =>
      reading.method === 'gauge' &&
      zonesOf(reading, basis.lines, basis.winter).worst === tire.worst,
  );
  if (!gaugeDecides) return null;
  return tire.worst === 'below' ? 'legal' : 'recommended';
}

function marginOf(readings: Reading[], { recommendedNm }: LineDepths): Nm | null {
  const margins = readings.map((reading) => reading.range.lowNm - lineFor(reading, recommendedNm));
  const marginNm = Math.min(...margins);
  return marginNm < 0 ? null : marginNm;
}

/** `readings` holds at least one reading. */
export function adviceFor(readings: Reading[], basis: Basis): Advice {
  const zones = lowestZones(readings, basis.lines, basis.winter);
  return {
    ...zones,
    code: codeFor(readings, zones, basis),
    gaugeAt: gaugeLine(readings, zones, basis),
    marginNm: marginOf(readings, basis.lines),
  };
}
