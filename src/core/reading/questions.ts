import { COINS, type Question } from '../tables/coins';
import type { Outcome, Test } from './answers';

const BAR_QUESTION: Question = { yes: 'flush', no: 'above' };

/** Where a test's yes/no replies lead. Null while it has another question to ask. */
export function outcomeOf(test: Test, replies: readonly boolean[]): Outcome | null {
  let question = test === 'bar' ? BAR_QUESTION : COINS[test].question;
  for (const reply of replies) {
    const next = reply ? question.yes : question.no;
    if (typeof next === 'string') return next as Outcome;
    question = next;
  }
  return null;
}
