import * as s from 'superstruct';

import { CONDITIONS } from '../check';
import { DEPTH_UNITS } from '../depth/units';
import { present, recordOf } from '../lists';
import { OUTCOMES } from '../reading/answers';
import { decodeStored, orElse } from '../stored';
import { COIN_IDS } from '../tables/coins';
import { GROOVES, POSITIONS, type Groove, type Position } from '../vehicle';

const DepthSchema = s.min(s.integer(), 0);
const PointSchema = s.tuple([s.number(), s.number()]);
const AnswerSchema = s.object({
  test: s.enums([...COIN_IDS, 'bar']),
  outcome: s.enums(OUTCOMES),
});

/**
 * What the user gave for one groove. Readable `typed` text wins over the rest, which is kept
 * beneath it so that a stray key press loses nothing.
 */
const EntrySchema = s.partial(
  s.object({
    typed: s.object({ text: s.string(), unit: s.enums(DEPTH_UNITS) }),
    /** The gauge value that `typed` was typed over. */
    earlierNm: DepthSchema,
    answers: s.array(AnswerSchema),
    photo: s.object({
      valueNm: DepthSchema,
      errorNm: DepthSchema,
      coinId: s.enums(COIN_IDS),
      taps: s.tuple([PointSchema, PointSchema, PointSchema, PointSchema]),
      photoName: s.nullable(s.pattern(s.string(), /^[\w-]+\.jpg$/)),
    }),
    skipped: s.boolean(),
  }),
);

const TireSchema = s.object({
  grooves: s.object(recordOf(GROOVES, () => orElse(EntrySchema, {}))),
  condition: s.object(recordOf(CONDITIONS, () => s.nullable(s.boolean()))),
  dotText: s.string(),
  restart: s.boolean(),
});

const DraftSchema = s.object({
  /** Becomes the check's id, so saving twice cannot store two checks. */
  id: s.string(),
  vehicleId: s.string(),
  takenAt: s.refine(s.string(), 'moment', (text) => !Number.isNaN(Date.parse(text))),
  odometerText: s.string(),
  /** The user has said that a depth of 10 mm or more is meant. */
  deepConfirmed: s.boolean(),
  tires: s.record(s.enums(POSITIONS), TireSchema),
});

const StoredSchema = s.object({
  version: s.literal(1),
  drafts: s.array(orElse(s.nullable(DraftSchema), null)),
});

/** An unsaved check: what the user answered, and never a verdict. */
export interface Draft extends Omit<s.Infer<typeof DraftSchema>, 'tires'> {
  tires: Partial<Record<Position, DraftTire>>;
}
export type DraftTire = s.Infer<typeof TireSchema>;
export type Entry = s.Infer<typeof EntrySchema>;

export interface Slot {
  position: Position;
  groove: Groove;
}

const BLANK_TIRE: DraftTire = {
  grooves: recordOf(GROOVES, () => ({})),
  condition: recordOf(CONDITIONS, () => null),
  dotText: '',
  restart: false,
};

export function newDraft(id: string, vehicleId: string, now: Date): Draft {
  const takenAt = now.toISOString();
  return { id, vehicleId, takenAt, odometerText: '', deepConfirmed: false, tires: {} };
}

export const tireAt = (draft: Draft, position: Position) => draft.tires[position] ?? BLANK_TIRE;
export const entryAt = (draft: Draft, slot: Slot) =>
  tireAt(draft, slot.position).grooves[slot.groove];

/** Whether anything was measured or noted on this tire. */
export function hasFindings(tire: DraftTire): boolean {
  return (
    Object.values(tire.grooves).some(
      (entry) =>
        (entry.typed ?? entry.earlierNm ?? entry.photo ?? entry.answers?.[0]) !== undefined,
    ) ||
    Object.values(tire.condition).some((answer) => answer !== null) ||
    tire.dotText !== ''
  );
}

/** Whether discarding the draft would lose anything. */
export function isStarted(draft: Draft): boolean {
  const tires = Object.values(draft.tires);
  return draft.odometerText !== '' || tires.some((tire) => tire.restart || hasFindings(tire));
}

export function photosOfDraft(draft: Draft): string[] {
  const entries = Object.values(draft.tires).flatMap((tire) => Object.values(tire.grooves));
  return present(entries.map((entry) => entry.photo?.photoName));
}

export const encodeDrafts = (drafts: Draft[]) => JSON.stringify({ version: 1, drafts });

/** Keeps every draft, and every groove in it, that is still readable. */
export function decodeDrafts(stored: string | null): Draft[] {
  return present(decodeStored(stored, StoredSchema)?.drafts ?? []);
}
