import type { Nm } from '../depth/units';
import { currentTire, seriesOf, type TrendEntry, type TrendPoint } from './series';

/** Wear is given per this many kilometres or miles. */
export const RATE_DISTANCE = 10_000;

type FittedPoint = TrendPoint & { odometer: number };

export interface TrendEstimate {
  status: 'estimate';
  rateNm: number;
  rateErrorNm: number;
  /** The distance from `last` to the recommended line. */
  remaining: number;
  lowPrecision: 'two-checks' | 'little-wear' | null;
  points: FittedPoint[];
  last: FittedPoint;
}

export type Trend =
  | { status: 'none'; usablePoints: number }
  | { status: 'measure-again'; reason: 'no-wear' }
  | { status: 'measure-again'; reason: 'rose'; seq: number }
  | TrendEstimate;

/** Least squares. The offsets are scaled to whole numbers, so no wear comes out as exactly 0. */
function fit(points: FittedPoint[], { valueNm: lastNm }: FittedPoint) {
  const total = points.reduce((sum, { odometer }) => sum + odometer, 0);
  let [spread, wear, variance] = [0, 0, 0];
  for (const { odometer, valueNm, errorNm } of points) {
    const offset = odometer * points.length - total;
    spread += offset ** 2;
    wear += offset * (lastNm - valueNm);
    variance += (offset * errorNm) ** 2;
  }
  const scale = (points.length * RATE_DISTANCE) / spread;
  return { rateNm: wear * scale, rateErrorNm: Math.sqrt(2 * variance) * scale };
}

/** One tire's trend, from its checks in the order saved. */
export function trendOf(entries: readonly TrendEntry[], recommendedNm: Nm): Trend {
  const current = currentTire(entries);
  const series = seriesOf(current);
  if (series.risen) return { status: 'measure-again', reason: 'rose', seq: series.risen.seq };

  const points = series.points.filter((point): point is FittedPoint => point.odometer !== null);
  if (points.length < 2) return { status: 'none', usablePoints: points.length };
  const last = points[points.length - 1] as FittedPoint;
  const { rateNm, rateErrorNm } = fit(points, last);
  if (rateNm <= 0) return { status: 'measure-again', reason: 'no-wear' };

  const reached = current.filter(({ underLine }) => underLine !== null).pop()?.underLine;
  const leftNm = reached ? 0 : Math.max(0, last.valueNm - recommendedNm);
  const littleWear = rateErrorNm >= rateNm ? 'little-wear' : null;
  return {
    status: 'estimate',
    rateNm,
    rateErrorNm,
    remaining: (leftNm / rateNm) * RATE_DISTANCE,
    lowPrecision: littleWear ?? (points.length === 2 ? 'two-checks' : null),
    points,
    last,
  };
}

/** Rounds down to two significant digits, and to hundreds at the finest. */
export function roundDistance(distance: number): number {
  const whole = Math.round(distance);
  const step = Math.max(100, 10 ** (String(whole).length - 2));
  return Math.floor(whole / step) * step;
}
