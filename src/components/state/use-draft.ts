import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isStarted } from '../../core/draft/draft';
import { draftDate } from '../../core/draft/to-check';
import { useApp } from './app-context';

/**
 * A vehicle's draft. A covered screen keeps the draft it last had, so a key press redraws only
 * the screen in view. So does a screen whose draft has just been saved, while it closes.
 */
export function useDraft(vehicleId: string) {
  const { drafts } = useApp();
  const focused = useIsFocused();
  // Plain state and not useStore, so that an edit made in a transition redraws as one.
  const [draft, setDraft] = useState(() => drafts.of(vehicleId));
  useLayoutEffect(() => {
    if (!focused) return;
    const follow = () => {
      const live = drafts.of(vehicleId);
      if (live) setDraft(live);
    };
    follow();
    return drafts.store.subscribe(follow);
  }, [drafts, vehicleId, focused]);
  return draft;
}

/** The date of a vehicle's unfinished check, if it has one. */
export function useUnfinishedDate(vehicleId: string): string | null {
  const { drafts } = useApp();
  return useStore(drafts.store, () => {
    const draft = drafts.of(vehicleId);
    return draft && isStarted(draft) ? draftDate(draft) : null;
  });
}
