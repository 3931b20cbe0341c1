import type { Point } from '../../core/reading/photo';
import type { Shape } from '../../ui/shapes';
import { brand } from '../../ui/tokens';

/** A line with a dark edge, so that it shows on rubber and on metal alike. */
export const onPhoto = (d: string, color = brand.highlight): Shape[] => [
  { d, stroke: brand.ink, strokeWidth: 3.5, opacity: 0.7 },
  { d, stroke: color, strokeWidth: 1.5 },
];

/** Open in the middle, so that it does not hide what it marks. */
export function crosshair([x, y]: Point, arm: number): string {
  return `M${x - 3} ${y}h${-arm}M${x + 3} ${y}h${arm}M${x} ${y - 3}v${-arm}M${x} ${y + 3}v${arm}`;
}
