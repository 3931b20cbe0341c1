import { positionsOf, type Position, type Vehicle } from '../../core/vehicle';
import { isDamaged, isOld } from '../../core/verdict/marks';
import type { TireStatus } from '../../core/verdict/tire';
import { circle, roundedRect, transformed, type Picture, type Shape } from '../../ui/shapes';
import type { Palette } from '../../ui/tokens';
import { toneOf, verdictMark, type MarkName } from './verdict-mark';

export const VEHICLE_WIDTH = 148;

/** The middle of each tire, seen from above with the front at the top. */
export const TIRE_CENTERS: Record<Position, [x: number, y: number]> = {
  FL: [16, 56],
  FR: [132, 56],
  RL: [16, 204],
  RR: [132, 204],
  SPARE: [74, 294],
  F: [74, 40],
  R: [74, 220],
};

export interface DrawnTire {
  position: Position;
  fill: string;
  mark?: MarkName | null;
  /** Damaged or old, so that it must not look plainly like its verdict. */
  warning?: boolean;
}

const car = ({ surface, sunken, muted }: Palette): Shape[] => [
  {
    d: 'M74 2c28 0 46 8 48 34v190c-2 24-18 32-48 32s-46-8-48-32V36C28 10 46 2 74 2Z',
    fill: surface,
    stroke: muted,
    strokeWidth: 1.5,
  },
  {
    d: 'M35 84q39-19 78 0l-9 28q-30-9-60 0ZM42 192q32 8 64 0l6 24q-38 15-76 0ZM31 96l7 20v72l-7 18ZM117 96l-7 20v72l7 18ZM34 27q4-12 17-16l-3 9ZM114 27q-4-12-17-16l3 9Z',
    fill: sunken,
  },
  { d: 'M26 92l-10 4M122 92l10 4', stroke: muted, strokeWidth: 5 },
];

const motorcycle = ({ surface, sunken, muted }: Palette): Shape[] => [
  { d: 'M57 44v36M91 44v36M57 184v36M91 184v36M40 150h68', stroke: muted, strokeWidth: 3 },
  { d: 'M28 94l24-11h44l24 11', stroke: muted, strokeWidth: 5 },
  {
    d: 'M74 70c12 0 16 8 17 20 9 10 10 30 1 48 3 18 1 40-8 52H64c-9-12-11-34-8-52-9-18-8-38 1-48 1-12 5-20 17-20Z',
    fill: surface,
    stroke: muted,
    strokeWidth: 1.5,
  },
  { d: `M66 134h16q9 24 0 48H66q-9-24 0-48Z${circle(74, 108, 6)}`, fill: sunken },
];

function tireShapes({ position, fill, mark, warning }: DrawnTire, colors: Palette): Shape[] {
  const [x, y] = TIRE_CENTERS[position];
  const [width, height] = position === 'SPARE' ? [56, 24] : [24, 56];
  const box = (grow: number) =>
    roundedRect(
      x - width / 2 - grow,
      y - height / 2 - grow,
      width + 2 * grow,
      height + 2 * grow,
      7 + grow,
    );
  const glyph = mark ? verdictMark(mark, colors.surface, fill).shapes : [];
  return [
    ...(warning ? [{ d: box(4), fill: colors.danger.shape }] : []),
    { d: box(1), fill: colors.background },
    { d: box(0), fill },
    ...transformed(`translate(${x - 9} ${y - 9}) scale(0.75)`, glyph),
  ];
}

export function blankTires(
  vehicle: Pick<Vehicle, 'type' | 'hasSpare'>,
  colors: Palette,
): DrawnTire[] {
  return positionsOf(vehicle).map((position) => ({ position, fill: colors.neutral.shape }));
}

export function byVerdict(tire: TireStatus, colors: Palette): DrawnTire {
  const { position, verdict } = tire;
  return {
    position,
    fill: colors[toneOf(verdict)].shape,
    mark: verdict,
    warning: isDamaged(tire) || isOld(tire),
  };
}

export function vehiclePicture(tires: readonly DrawnTire[], colors: Palette): Picture {
  const has = (position: Position) => tires.some((tire) => tire.position === position);
  const body = has('F') ? motorcycle(colors) : car(colors);
  return {
    width: VEHICLE_WIDTH,
    height: has('SPARE') ? 312 : 260,
    shapes: [...body, ...tires.flatMap((tire) => tireShapes(tire, colors))],
  };
}
