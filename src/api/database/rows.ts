import { CONDITIONS, type Condition } from '../../core/check';
import { recordOf } from '../../core/lists';
import { hasValue, type Reading } from '../../core/reading/reading';
import type { CoinId } from '../../core/tables/coins';
import { depthOfTire } from '../../core/trend/series';
import { POSITIONS, type Position } from '../../core/vehicle';
import type { LineDepths } from '../../core/verdict/lines';
import type { GrooveAssessment, TireAssessment } from '../../core/verdict/tire';

const toFlag = (answer: boolean | null) => (answer === null ? null : Number(answer));
export const fromFlag = (flag: number | null) => (flag === null ? null : flag === 1);

export const byPosition = (a: { position: Position }, b: { position: Position }) =>
  POSITIONS.indexOf(a.position) - POSITIONS.indexOf(b.position);

/** The columns from `verdict` on follow from the grooves. They let lists and trends skip those. */
export function tireRow(assessment: TireAssessment, lines: LineDepths) {
  const { tire, verdict, groovesMeasured } = assessment;
  const depth = depthOfTire(assessment, lines.recommendedNm);
  return {
    position: tire.position,
    ...recordOf(CONDITIONS, (question) => toFlag(tire.condition[question])),
    dot_code: tire.dotCode,
    restart: Number(tire.restart),
    verdict,
    grooves_measured: groovesMeasured,
    value_nm: depth.valueNm,
    error_nm: depth.errorNm,
    under_line: toFlag(depth.underLine),
  };
}
export type TireRow = ReturnType<typeof tireRow>;

export function extrasFromRow(row: Pick<TireRow, Condition | 'dot_code'>) {
  return {
    condition: recordOf(CONDITIONS, (question) => fromFlag(row[question])),
    dotCode: row.dot_code,
  };
}

export function grooveRow(position: Position, { groove, reading }: GrooveAssessment) {
  const { method, range } = reading;
  const photo = reading.method === 'photo' ? reading : null;
  return {
    position,
    groove,
    method,
    low_nm: range.lowNm,
    high_nm: range.highNm === Infinity ? null : range.highNm,
    high_included: Number(range.highIncluded),
    value_nm: hasValue(reading) ? reading.valueNm : null,
    error_nm: hasValue(reading) ? reading.errorNm : null,
    answers: hasValue(reading) ? null : JSON.stringify(reading.answers),
    coin_id: photo && photo.coinId,
    taps: photo && JSON.stringify(photo.taps),
    photo_name: photo && photo.photoName,
  };
}
export type GrooveRow = ReturnType<typeof grooveRow>;

export function readingFromRow(row: GrooveRow): Reading {
  const { method } = row;
  const range = {
    lowNm: row.low_nm,
    highNm: row.high_nm ?? Infinity,
    highIncluded: row.high_included === 1,
  };
  if (method === 'landmarks' || method === 'no-figure') {
    return { method, range, answers: JSON.parse(String(row.answers)) };
  }
  const estimate = { range, valueNm: Number(row.value_nm), errorNm: Number(row.error_nm) };
  if (method === 'gauge') return { method, ...estimate };
  return {
    method,
    ...estimate,
    coinId: row.coin_id as CoinId,
    taps: JSON.parse(String(row.taps)),
    photoName: row.photo_name,
  };
}
