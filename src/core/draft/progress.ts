import { readDotCode } from '../input/dot-code';
import { GROOVES, type Groove, type Position, type Vehicle } from '../vehicle';
import { entryAt, tireAt, type Draft, type Slot } from './draft';
import { draftDate, draftPositions, readingAt, typedAt } from './to-check';

export const isSameSlot = (a: Slot, b: Slot) => a.position === b.position && a.groove === b.groove;

export function slotsOf(draft: Draft, vehicle: Vehicle): Slot[] {
  const positions = draftPositions(draft, vehicle);
  return positions.flatMap((position) => GROOVES.map((groove) => ({ position, groove })));
}

/** Whether a groove has been neither measured nor skipped. */
export function isOpen(draft: Draft, vehicle: Vehicle, slot: Slot): boolean {
  return !entryAt(draft, slot).skipped && !readingAt(draft, slot, vehicle.type);
}

export function openSlots(draft: Draft, vehicle: Vehicle): Slot[] {
  return slotsOf(draft, vehicle).filter((slot) => isOpen(draft, vehicle, slot));
}

/** The other grooves, in the order of a walk that starts after `slot`. */
function walkFrom(draft: Draft, vehicle: Vehicle, slot: Slot): Slot[] {
  const slots = slotsOf(draft, vehicle);
  const index = slots.findIndex((each) => isSameSlot(each, slot));
  return [...slots.slice(index + 1), ...slots.slice(0, index)];
}

/** Across this tire, then on to the next open groove. Undefined when the check is complete. */
export function slotAfter(draft: Draft, vehicle: Vehicle, slot: Slot): Slot | undefined {
  const isAhead = (each: Slot) =>
    each.position === slot.position &&
    GROOVES.indexOf(each.groove) > GROOVES.indexOf(slot.groove) &&
    !entryAt(draft, each).skipped;
  return walkFrom(draft, vehicle, slot).find(
    (each) => isAhead(each) || isOpen(draft, vehicle, each),
  );
}

/** The nearest groove before `slot` that has a reading. */
export function measuredBefore(draft: Draft, vehicle: Vehicle, slot: Slot): Slot | undefined {
  const walk = walkFrom(draft, vehicle, slot).reverse();
  return walk.find((each) => readingAt(draft, each, vehicle.type));
}

/** Text that the result leaves out, since it is unreadable or a deep value not yet confirmed. */
export interface Uncounted {
  position: Position;
  field: Groove | 'dot';
  text: string;
}

export function uncountedOf(draft: Draft, vehicle: Vehicle): Uncounted[] {
  const depths = slotsOf(draft, vehicle).flatMap((slot): Uncounted[] => {
    const result = typedAt(draft, slot);
    const { typed } = entryAt(draft, slot);
    const leftOut = result.status === 'read' ? result.confirm : result.status === 'refused';
    return typed && leftOut
      ? [{ position: slot.position, field: slot.groove, text: typed.text }]
      : [];
  });
  const codes = draftPositions(draft, vehicle)
    .map((position): Uncounted => ({
      position,
      field: 'dot',
      text: tireAt(draft, position).dotText,
    }))
    .filter(({ text }) => readDotCode(text, draftDate(draft)).status === 'refused');
  return [...depths, ...codes];
}
