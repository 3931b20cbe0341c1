import { readingsOf, type Tire } from '../check';
import type { Position } from '../vehicle';
import { isMoreWorn, isSlight } from './compare';

const PARTS = {
  FL: ['FL'],
  FR: ['FR'],
  RL: ['RL'],
  RR: ['RR'],
  front: ['FL', 'FR', 'F'],
  rear: ['RL', 'RR', 'R'],
} satisfies Record<string, Position[]>;
type Part = keyof typeof PARTS;

const OPPOSITE: Record<Part, Part> = {
  FL: 'FR',
  FR: 'FL',
  RL: 'RR',
  RR: 'RL',
  front: 'rear',
  rear: 'front',
};

/** One side of an axle, or one axle, is more worn than the other. */
export interface Flag {
  worn: Part;
  other: Part;
  slight: boolean;
}

export function flagsOf(tires: Tire[]): Flag[] {
  const readingsAt = (part: Part) =>
    PARTS[part]
      .flatMap((at) => tires.filter(({ position }) => position === at))
      .flatMap(readingsOf);
  return (Object.keys(PARTS) as Part[]).flatMap((worn) => {
    const other = OPPOSITE[worn];
    const [a, b] = [readingsAt(worn), readingsAt(other)];
    return isMoreWorn(a, b) ? [{ worn, other, slight: isSlight(a, b) }] : [];
  });
}
