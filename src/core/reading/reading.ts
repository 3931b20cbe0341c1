import { ANY_DEPTH, around, type Range } from '../depth/range';
import { fromMm, type Nm } from '../depth/units';
import type { CoinId } from '../tables/coins';
import type { VehicleType } from '../vehicle';
import { combineAnswers, givesFigure, type Answer, type Outcome } from './answers';
import type { Taps } from './photo';

const GAUGE_ERROR_NM = fromMm(0.25);

interface Estimate {
  valueNm: Nm;
  errorNm: Nm;
}

export interface PhotoMeasurement extends Estimate {
  coinId: CoinId;
  taps: Taps;
  /** A file name, since the folder's address can change. Null if the photo was not kept. */
  photoName: string | null;
}

export type ValueReading =
  | ({ method: 'gauge'; range: Range } & Estimate)
  | ({ method: 'photo'; range: Range } & PhotoMeasurement);

interface AnswerReading {
  /** `no-figure` is the won or the real, whose range is every depth. */
  method: 'landmarks' | 'no-figure';
  range: Range;
  answers: Answer[];
}

export type Reading = ValueReading | AnswerReading;

export const hasValue = (reading: Reading): reading is ValueReading => 'valueNm' in reading;

export const answersOf = (reading: Reading) => (hasValue(reading) ? [] : reading.answers);

export const hasOutcome = (reading: Reading, outcome: Outcome) =>
  answersOf(reading).some((answer) => answer.outcome === outcome);

export function gaugeReading(valueNm: Nm): Reading {
  const errorNm = GAUGE_ERROR_NM;
  return { method: 'gauge', valueNm, errorNm, range: around(valueNm, errorNm) };
}

export function photoReading(photo: PhotoMeasurement): Reading {
  return { method: 'photo', ...photo, range: around(photo.valueNm, photo.errorNm) };
}

export function answerReading(answers: Answer[], type: VehicleType): Reading {
  return answers.every(({ test }) => givesFigure(test))
    ? { method: 'landmarks', answers, range: combineAnswers(answers, type).range }
    : { method: 'no-figure', answers, range: ANY_DEPTH };
}
