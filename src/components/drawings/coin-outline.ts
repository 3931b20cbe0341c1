import { distance, type Point } from '../../core/reading/photo';
import { circle } from '../../ui/shapes';

/**
 * A coin's rim through two opposite points. A coin with sides is of constant width: it has a
 * corner at `top`, and each side is an arc around the corner opposite.
 */
export function coinOutline(top: Point, bottom: Point, sides: number | null): string {
  const width = distance(top, bottom);
  if (!sides) return circle((top[0] + bottom[0]) / 2, (top[1] + bottom[1]) / 2, width / 2);

  const radius = width / (2 * Math.cos(Math.PI / (2 * sides)));
  const up = Math.atan2(top[1] - bottom[1], top[0] - bottom[0]);
  const [x, y] = [top[0] - radius * Math.cos(up), top[1] - radius * Math.sin(up)];
  const arcs = Array.from({ length: sides }, (_, index) => {
    const angle = up + (2 * Math.PI * (index + 1)) / sides;
    return `A${width} ${width} 0 0 1 ${x + radius * Math.cos(angle)} ${y + radius * Math.sin(angle)}`;
  });
  return `M${top[0]} ${top[1]}${arcs.join('')}Z`;
}
