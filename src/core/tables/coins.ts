import table from '../data/coins.json';
import type { Sourced } from './source';

export type CoinId = keyof typeof table;

/** Each reply leads to the name of an outcome, or to a second question. */
export interface Question {
  yes: string | Question;
  no: string | Question;
}

interface Coin extends Sourced {
  question: Question;
  diameterMm: number;
  /** Null for a round coin. */
  sides: number | null;
  /** The depths that each answer stands for. Null for a coin that gives no figure. */
  bands: Record<string, { fromMm: number; underMm: number | null }> | null;
}

export const COINS: Record<CoinId, Coin> = table;
export const COIN_IDS = Object.keys(table) as [CoinId, ...CoinId[]];

export const isCoin = (id: string): id is CoinId => id in COINS;
