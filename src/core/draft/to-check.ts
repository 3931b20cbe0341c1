import dayjs from 'dayjs';

import type { Check, Tire } from '../check';
import { readDotCode } from '../input/dot-code';
import { readGauge, type GaugeResult } from '../input/gauge';
import { readOdometer } from '../input/odometer';
import { recordOf } from '../lists';
import { answerReading, gaugeReading, photoReading, type Reading } from '../reading/reading';
import { GROOVES, positionsOf, type Position, type Vehicle, type VehicleType } from '../vehicle';
import { basisFor, type Basis } from '../verdict/lines';
import { entryAt, hasFindings, tireAt, type Draft, type Slot } from './draft';

/** A spare that has findings stays in the check, even if the vehicle has since lost its spare. */
export function draftPositions(draft: Draft, vehicle: Vehicle): Position[] {
  const hasSpare = vehicle.hasSpare || hasFindings(tireAt(draft, 'SPARE'));
  return positionsOf({ type: vehicle.type, hasSpare });
}

export const draftDate = (draft: Draft) => dayjs(draft.takenAt).format('YYYY-MM-DD');

export function vehicleBasis(vehicle: Vehicle, country: string, date: string): Basis {
  return basisFor({ country, vehicleType: vehicle.type, winter: vehicle.winterTires, date });
}

/** The typed value of a groove. It asks for no confirmation once the check has had one. */
export function typedAt(draft: Draft, slot: Slot): GaugeResult {
  const { typed } = entryAt(draft, slot);
  if (!typed) return { status: 'empty' };
  const result = readGauge(typed.text, typed.unit);
  return result.status === 'read' && draft.deepConfirmed ? { ...result, confirm: false } : result;
}

export function readingAt(draft: Draft, slot: Slot, type: VehicleType): Reading | null {
  const typed = typedAt(draft, slot);
  if (typed.status === 'read' && !typed.confirm) return gaugeReading(typed.depthNm);
  const { earlierNm, photo, answers } = entryAt(draft, slot);
  if (earlierNm !== undefined) return gaugeReading(earlierNm);
  if (photo) return photoReading(photo);
  return answers?.length ? answerReading(answers, type) : null;
}

function toTire(draft: Draft, position: Position, { vehicleType, date }: Basis): Tire {
  const { condition, dotText, restart } = tireAt(draft, position);
  const dot = readDotCode(dotText, date);
  const grooves = recordOf(GROOVES, (groove) =>
    readingAt(draft, { position, groove }, vehicleType),
  );
  return {
    position,
    grooves,
    condition,
    dotCode: dot.status === 'read' ? dot.code : null,
    restart,
  };
}

/** The check that a draft comes to under today's vehicle, country and tables. */
export function toCheck(draft: Draft, vehicle: Vehicle, country: string): Check {
  const basis = vehicleBasis(vehicle, country, draftDate(draft));
  const odometer = readOdometer(draft.odometerText);
  return {
    ...basis,
    id: draft.id,
    vehicleId: vehicle.id,
    takenAt: draft.takenAt,
    odometer: odometer.status === 'read' ? odometer.value : null,
    distanceUnit: vehicle.distanceUnit,
    tires: draftPositions(draft, vehicle).map((position) => toTire(draft, position, basis)),
  };
}
