import table from '../data/coins.json';
import type { Sourced } from './source';

export type CoinId = keyof typeof table;

interface Coin extends Sourced {
  diameterMm: number;
  /** Null for a round coin. */
  sides: number | null;
  /** The depths that each answer stands for. Null for a coin that gives no figure. */
  bands: Record<string, { fromMm: number; underMm: number | null }> | null;
}

export const COINS: Record<CoinId, Coin> = table;
export const COIN_IDS = Object.keys(table) as [CoinId, ...CoinId[]];
