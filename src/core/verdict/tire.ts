import { CONDITIONS, readingsOf, type Condition, type Tire } from '../check';
import { ageOn, type TireAge } from '../input/dot-code';
import type { Reading } from '../reading/reading';
import { GROOVES, type Groove, type Position } from '../vehicle';
import { adviceFor, type Advice } from './advice';
import { doubtOf, type Doubt } from './doubt';
import { judgeGroove, wearRank, worstVerdict, type Judgement, type Verdict } from './groove';
import type { Basis } from './lines';
import { wearNotes, type WearNote } from './wear';

export interface GrooveAssessment extends Judgement {
  groove: Groove;
  reading: Reading;
  doubt: Doubt | null;
}

/** A tire's verdict and what goes with it wherever it appears. */
export interface TireStatus {
  position: Position;
  /** Null when the tire was not checked. */
  verdict: Verdict | null;
  groovesMeasured: number;
  /** The condition questions answered yes. */
  damage: Condition[];
  age: TireAge | null;
}

export interface TireAssessment extends TireStatus {
  tire: Tire;
  /** The measured grooves, the most worn first. */
  grooves: GrooveAssessment[];
  advice: Advice | null;
  wear: WearNote[];
}

export function damageAndAge(tire: Pick<Tire, 'condition' | 'dotCode'>, date: string) {
  return {
    damage: CONDITIONS.filter((question) => tire.condition[question]),
    age: tire.dotCode === null ? null : ageOn(tire.dotCode, date),
  };
}

export function assessGroove(groove: Groove, reading: Reading, basis: Basis): GrooveAssessment {
  const judgement = judgeGroove(reading, basis);
  return { groove, reading, ...judgement, doubt: doubtOf(reading, judgement, basis) };
}

export function assessTire(tire: Tire, basis: Basis): TireAssessment {
  const grooves = GROOVES.flatMap((groove) => {
    const reading = tire.grooves[groove];
    return reading ? [assessGroove(groove, reading, basis)] : [];
  }).sort((a, b) => wearRank(a) - wearRank(b) || a.reading.range.lowNm - b.reading.range.lowNm);
  return {
    tire,
    position: tire.position,
    verdict: worstVerdict(grooves),
    groovesMeasured: grooves.length,
    ...damageAndAge(tire, basis.date),
    grooves,
    advice: grooves.length > 0 ? adviceFor(readingsOf(tire), basis) : null,
    wear: wearNotes(tire.grooves),
  };
}
