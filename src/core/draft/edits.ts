import type { Nm } from '../depth/units';
import { addAnswer, type Answer, type Test } from '../reading/answers';
import { answersOf, hasValue } from '../reading/reading';
import type { Position, VehicleType } from '../vehicle';
import { entryAt, tireAt, type Draft, type DraftTire, type Entry, type Slot } from './draft';
import { readingAt } from './to-check';

export function withTire(draft: Draft, position: Position, change: Partial<DraftTire>): Draft {
  const tire = { ...tireAt(draft, position), ...change };
  return { ...draft, tires: { ...draft.tires, [position]: tire } };
}

export function withEntry(draft: Draft, { position, groove }: Slot, entry: Entry): Draft {
  const grooves = { ...tireAt(draft, position).grooves, [groove]: entry };
  return withTire(draft, position, { grooves });
}

export function withTyped(draft: Draft, slot: Slot, typed: Entry['typed'], earlierNm?: Nm): Draft {
  return withEntry(draft, slot, {
    ...entryAt(draft, slot),
    earlierNm,
    typed: typed?.text ? typed : undefined,
  });
}

export function withAnswer(draft: Draft, slot: Slot, answer: Answer, type: VehicleType): Draft {
  const reading = readingAt(draft, slot, type);
  if (reading && hasValue(reading) && answer.outcome === 'unclear') return draft;
  return withEntry(draft, slot, { answers: addAnswer(reading ? answersOf(reading) : [], answer) });
}

export function withoutAnswer(draft: Draft, slot: Slot, test: Test): Draft {
  const answers = entryAt(draft, slot).answers?.filter((answer) => answer.test !== test);
  return withEntry(draft, slot, { answers });
}

/** Gives `to` the gauge value or the answers of `from`. A photo shows one groove, so is not copied. */
export function withCopy(draft: Draft, from: Slot, to: Slot, type: VehicleType): Draft {
  const { typed, earlierNm, answers } = entryAt(draft, from);
  const isGauge = readingAt(draft, from, type)?.method === 'gauge';
  return withEntry(draft, to, isGauge ? { typed, earlierNm } : { answers });
}

export function withRestarts(draft: Draft, positions: Position[], marked: Position[]): Draft {
  return positions.reduce(
    (next, position) => withTire(next, position, { restart: marked.includes(position) }),
    draft,
  );
}
