import { useMemo, useState } from 'react';

import type { Nm } from '../../core/depth/units';
import { entryAt, type Draft, type Entry, type Slot } from '../../core/draft/draft';
import { withEntry } from '../../core/draft/edits';
import { isOpen, slotAfter } from '../../core/draft/progress';
import { draftDate, readingAt, typedAt, vehicleBasis } from '../../core/draft/to-check';
import { answersOf, hasValue } from '../../core/reading/reading';
import { preferredCoin, type Method } from '../../core/settings';
import { isCoin, type CoinId } from '../../core/tables/coins';
import type { Remedy } from '../../core/verdict/doubt';
import type { DraftProps } from '../draft/with-draft';
import { useApp, useSettings } from '../state/app-context';

/** The state of the screen while it is on one groove. */
interface Visit {
  slot: Slot;
  /** What the groove held on arrival, for Undo. */
  before: Entry;
  /** Its gauge value on arrival, which stands until a new one can be read. */
  earlierNm?: Nm;
  /** The visit that led to this one. */
  previous: Visit | null;
  tab: Method | 'skip';
  coin: CoinId;
  /** The replies so far to a test that is being asked, or asked again. */
  replies: boolean[] | null;
  /** Why the last thing that the user did was not taken. */
  held: 'unreadable' | 'deep' | 'unclear' | null;
}

interface Options {
  start: Slot;
  remedy?: Remedy;
  /** Measure this groove only. */
  single: boolean;
  onFinish: () => void;
}

function toolFor(remedy: Remedy): Partial<Visit> {
  return isCoin(remedy) ? { tab: 'coin', coin: remedy } : { tab: remedy };
}

/** Walks from groove to groove. One screen serves them all, so that the keyboard stays up. */
export function useMeasuring(
  { vehicle, draft, edit }: DraftProps,
  { start, remedy, single, onFinish }: Options,
) {
  const { drafts } = useApp();
  const settings = useSettings();
  const date = draftDate(draft);
  const basis = useMemo(
    () => vehicleBasis(vehicle, settings.country, date),
    [vehicle, settings.country, date],
  );

  /** Opens on the tool that the groove was measured with, or else the one used last. */
  function arrive(slot: Slot, previous: Visit | null): Visit {
    const reading = readingAt(draft, slot, vehicle.type);
    const used = reading && (hasValue(reading) ? reading.method : answersOf(reading).at(-1)?.test);
    const tool = {
      tab: settings.lastMethod,
      coin: preferredCoin(settings),
      ...(used && toolFor(used)),
    };
    const earlierNm = reading?.method === 'gauge' ? reading.valueNm : undefined;
    return {
      slot,
      earlierNm,
      before: entryAt(draft, slot),
      previous,
      replies: null,
      held: null,
      ...tool,
    };
  }

  const [visit, setVisit] = useState((): Visit => ({
    ...arrive(start, null),
    ...(remedy && toolFor(remedy)),
  }));
  const { slot, previous } = visit;
  const change = (values: Partial<Visit>) =>
    setVisit({ ...visit, replies: null, held: null, ...values });

  /** Applies a last edit to this groove, and moves on unless its typed value needs attention. */
  function advance(lastEdit?: (draft: Draft) => Draft) {
    if (lastEdit) edit(lastEdit);
    // The store can be a key press ahead of the screen.
    const edited = drafts.of(vehicle.id) ?? draft;
    const typed = typedAt(edited, slot);
    const blank = isOpen(edited, vehicle, slot);
    if (typed.status === 'read' && typed.confirm) return change({ tab: 'gauge', held: 'deep' });
    if (typed.status === 'refused' || blank) return change({ tab: 'gauge', held: 'unreadable' });
    const next = single ? undefined : slotAfter(edited, vehicle, slot);
    if (next) setVisit(arrive(next, visit));
    else onFinish();
  }

  function undo() {
    if (!previous) return;
    edit((current) => withEntry(current, previous.slot, previous.before));
    change({ ...previous, held: null });
  }

  return {
    ...visit,
    vehicle,
    draft,
    edit,
    basis,
    single,
    reading: readingAt(draft, slot, vehicle.type),
    change,
    tryRemedy: (next: Remedy) => change(toolFor(next)),
    advance,
    undo,
  };
}

export type Measuring = ReturnType<typeof useMeasuring>;
