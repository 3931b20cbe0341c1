import { fromMm, type Nm } from '../depth/units';
import { COINS, type CoinId } from '../tables/coins';

export type Point = [x: number, y: number];
/** In image pixels. */
export type Taps = [rimTop: Point, rimBottom: Point, grooveBottom: Point, treadSurface: Point];

type PhotoRefusal = 'small-coin' | 'not-seated' | 'too-far-aside' | 'too-deep' | 'negative';

export type PhotoResult =
  { status: 'read'; valueNm: Nm; errorNm: Nm } | { status: 'refused'; cause: PhotoRefusal };

const MIN_COIN_POINTS = 60;
const MAX_SEAT_GAP_MM = 1.5;
const MAX_BEYOND_RIM_MM = 3;
const MIN_ERROR_MM = 0.5;
const TAP_ERROR_POINTS = 3;
/** The share of a distance that a slightly tilted coin or camera can add to it. */
const TILT_ERROR = 0.1;

export const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export function isCoinTooSmall(rimTop: Point, rimBottom: Point, imagePxPerPoint: number) {
  return distance(rimTop, rimBottom) / imagePxPerPoint < MIN_COIN_POINTS;
}

const refuse = (cause: PhotoRefusal): PhotoResult => ({ status: 'refused', cause });

/** Measures along the coin's axis, so a sideways photo or a tap beside the coin reads the same. */
export function measurePhoto(coinId: CoinId, taps: Taps, imagePxPerPoint: number): PhotoResult {
  const [top, bottom, groove, tread] = taps;
  if (isCoinTooSmall(top, bottom, imagePxPerPoint)) return refuse('small-coin');

  const span = distance(top, bottom);
  const [ux, uy] = [(top[0] - bottom[0]) / span, (top[1] - bottom[1]) / span];
  const [baseX, baseY] = [(bottom[0] + groove[0]) / 2, (bottom[1] + groove[1]) / 2];
  const along = ([x, y]: Point) => (x - baseX) * ux + (y - baseY) * uy;
  const across = ([x, y]: Point) => Math.abs((x - baseX) * uy - (y - baseY) * ux);

  const { diameterMm } = COINS[coinId];
  const mmPerPx = diameterMm / along(top);
  const seatGapMm = Math.abs((along(groove) - along(bottom)) * mmPerPx);
  if (seatGapMm > MAX_SEAT_GAP_MM) return refuse('not-seated');

  const depthMm = along(tread) * mmPerPx;
  const sideMm = across(tread) * mmPerPx;
  const mmPerPoint = mmPerPx * Math.max(1, imagePxPerPoint);
  const errorMm = Math.max(
    MIN_ERROR_MM,
    Math.hypot(TAP_ERROR_POINTS * mmPerPoint, TILT_ERROR * depthMm, TILT_ERROR * sideMm),
  );
  if (sideMm > diameterMm / 2 + MAX_BEYOND_RIM_MM) return refuse('too-far-aside');
  if (depthMm > diameterMm / 2) return refuse('too-deep');
  if (depthMm < -errorMm) return refuse('negative');
  return { status: 'read', valueNm: fromMm(Math.max(0, depthMm)), errorNm: fromMm(errorMm) };
}
