import { readingsOf } from '../check';
import { fromMm, type Nm } from '../depth/units';
import { lowestBy } from '../lists';
import { hasValue } from '../reading/reading';
import type { TireAssessment } from '../verdict/tire';

/** What one check knows of one tire's depth. */
interface TireDepth {
  /** The lowest gauge or photo value and its ±. Null if there is none. */
  valueNm: Nm | null;
  errorNm: Nm | null;
  /** Whether the tire was under the recommended line. Null if the check cannot tell. */
  underLine: boolean | null;
}

export interface TrendEntry extends TireDepth {
  /** The check's place in the order saved. */
  seq: number;
  odometer: number | null;
  winter: boolean;
  restart: boolean;
}

export type TrendPoint = TrendEntry & { valueNm: Nm; errorNm: Nm };

const MAX_RISE_NM = fromMm(0.5);

export function depthOfTire({ tire, advice }: TireAssessment, recommendedNm: Nm): TireDepth {
  const lowest = lowestBy(readingsOf(tire).filter(hasValue), ({ valueNm }) => valueNm);
  const depth = { valueNm: lowest?.valueNm ?? null, errorNm: lowest?.errorNm ?? null };
  if (!advice) return { ...depth, underLine: null };
  if (advice.best !== 'good') return { ...depth, underLine: true };
  if (lowest) return { ...depth, underLine: lowest.valueNm < recommendedNm };
  return { ...depth, underLine: advice.worst === 'good' ? false : null };
}

const isPoint = (entry: TrendEntry): entry is TrendPoint => entry.valueNm !== null;

/** A later value at the same odometer replaces a check, apart from its mark as replaced or moved. */
function withoutCorrected(entries: readonly TrendEntry[]): TrendEntry[] {
  const lastAt = new Map(entries.filter(isPoint).map((point) => [point.odometer, point]));
  return entries.flatMap((entry) => {
    if (!isPoint(entry) || entry.odometer === null || lastAt.get(entry.odometer) === entry)
      return entry;
    return entry.restart ? { ...entry, valueNm: null, underLine: null } : [];
  });
}

/** The entries that still count since this tire was fitted here. */
export function currentTire(all: readonly TrendEntry[]): TrendEntry[] {
  const entries = withoutCorrected(all);
  let start = 0;
  entries.forEach((entry, index) => {
    if (entry.restart || entry.winter !== entries[start]?.winter) start = index;
  });
  return entries.slice(start);
}

/**
 * Sorts out depths that went up. One high point is a slip if the next is back in line, and a new
 * tire if the next is high too. `risen` is a high point that nothing has followed yet.
 */
export function seriesOf(entries: readonly TrendEntry[]) {
  let points: TrendPoint[] = [];
  let lowestNm = Infinity;
  let risen: TrendPoint | null = null;
  const isHigh = (point: TrendPoint) => point.valueNm > lowestNm + MAX_RISE_NM;
  for (const point of entries.filter(isPoint)) {
    if (risen && isHigh(point)) {
      points = [risen];
      lowestNm = risen.valueNm;
    }
    risen = isHigh(point) ? point : null;
    if (risen) continue;
    points.push(point);
    lowestNm = Math.min(lowestNm, point.valueNm);
  }
  return { points, risen };
}
