import type { Grooves } from '../check';
import { present } from '../lists';
import type { Groove } from '../vehicle';
import { isMoreWorn, isSlight } from './compare';

export interface WearNote {
  cause: 'alignment' | 'over-inflation' | 'under-inflation' | 'uneven';
  worn: Groove | 'edges';
  slight: boolean;
}

interface Pattern extends Omit<WearNote, 'slight'> {
  pairs: [worn: Groove, deeper: Groove][];
}

// prettier-ignore
const PATTERNS: Pattern[] = [
  { cause: 'alignment', worn: 'inner', pairs: [['inner', 'center'], ['inner', 'outer']] },
  { cause: 'alignment', worn: 'outer', pairs: [['outer', 'center'], ['outer', 'inner']] },
  { cause: 'over-inflation', worn: 'center', pairs: [['center', 'inner'], ['center', 'outer']] },
  { cause: 'under-inflation', worn: 'edges', pairs: [['inner', 'center'], ['outer', 'center']] },
];

/** For grooves that differ in no full pattern. The first that fits is named. */
const PARTIAL_PATTERNS: Pattern[] = [
  { cause: 'alignment', worn: 'inner', pairs: [['inner', 'outer']] },
  { cause: 'alignment', worn: 'outer', pairs: [['outer', 'inner']] },
  { cause: 'uneven', worn: 'inner', pairs: [['inner', 'center']] },
  { cause: 'uneven', worn: 'outer', pairs: [['outer', 'center']] },
  { cause: 'uneven', worn: 'center', pairs: [['center', 'inner']] },
  { cause: 'uneven', worn: 'center', pairs: [['center', 'outer']] },
];

export function wearNotes(grooves: Grooves): WearNote[] {
  const holds = (compare: typeof isMoreWorn, { pairs }: Pattern) =>
    pairs.every(([worn, deeper]) => compare(present([grooves[worn]]), present([grooves[deeper]])));
  const fitting = (patterns: Pattern[]) => patterns.filter((each) => holds(isMoreWorn, each));
  const full = fitting(PATTERNS);
  const named = full.length > 0 ? full : fitting(PARTIAL_PATTERNS).slice(0, 1);
  return named.map((each) => ({
    cause: each.cause,
    worn: each.worn,
    slight: holds(isSlight, each),
  }));
}
