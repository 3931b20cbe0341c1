import type { Test } from '../../core/reading/answers';
import { answersOf } from '../../core/reading/reading';
import type { Measuring } from './use-measuring';

export const testOf = ({ tab, coin }: Measuring): Test => (tab === 'bar' ? 'bar' : coin);

/** Whether the coin or wear-bar question is open, as opposed to answered. */
export function isAsking(measuring: Measuring): boolean {
  const { reading, replies } = measuring;
  const answered = reading && answersOf(reading).some(({ test }) => test === testOf(measuring));
  return !answered || replies !== null;
}
