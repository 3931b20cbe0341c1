import * as v from 'valibot';

import { CONDITIONS } from '../check';
import { DEPTH_UNITS } from '../depth/units';
import { present, recordOf } from '../lists';
import { OUTCOMES } from '../reading/answers';
import { COIN_IDS } from '../tables/coins';
import { GROOVES, POSITIONS, type Groove, type Position } from '../vehicle';

const DepthSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const PointSchema = v.tuple([v.number(), v.number()]);
const AnswerSchema = v.object({
  test: v.picklist([...COIN_IDS, 'bar']),
  outcome: v.picklist(OUTCOMES),
});

/**
 * What the user gave for one groove. Readable `typed` text wins over the rest, which is kept
 * beneath it so that a stray key press loses nothing.
 */
const EntrySchema = v.partial(
  v.object({
    typed: v.object({ text: v.string(), unit: v.picklist(DEPTH_UNITS) }),
    answers: v.array(AnswerSchema),
    photo: v.object({
      valueNm: DepthSchema,
      errorNm: DepthSchema,
      coinId: v.picklist(COIN_IDS),
      taps: v.tuple([PointSchema, PointSchema, PointSchema, PointSchema]),
      photoName: v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+\.jpg$/))),
    }),
    skipped: v.boolean(),
  }),
);

const TireSchema = v.object({
  grooves: v.object(recordOf(GROOVES, () => v.fallback(EntrySchema, {}))),
  condition: v.object(recordOf(CONDITIONS, () => v.nullable(v.boolean()))),
  dotText: v.string(),
  restart: v.boolean(),
});

const DraftSchema = v.object({
  /** Becomes the check's id, so saving twice cannot store two checks. */
  id: v.string(),
  vehicleId: v.string(),
  takenAt: v.pipe(v.string(), v.isoTimestamp()),
  odometerText: v.string(),
  /** The user has said that a depth of 10 mm or more is meant. */
  deepConfirmed: v.boolean(),
  tires: v.record(v.picklist(POSITIONS), TireSchema),
});

const StoredSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), drafts: v.array(v.fallback(v.nullable(DraftSchema), null)) }),
);

/** An unsaved check: what the user answered, and never a verdict. */
export type Draft = v.InferOutput<typeof DraftSchema>;
export type DraftTire = v.InferOutput<typeof TireSchema>;
export type Entry = v.InferOutput<typeof EntrySchema>;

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
    Object.values(tire.grooves).some((entry) => entry.typed ?? entry.photo ?? entry.answers?.[0]) ||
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
  const result = v.safeParse(StoredSchema, stored);
  return result.success ? present(result.output.drafts) : [];
}
