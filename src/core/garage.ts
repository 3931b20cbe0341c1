import type { Check } from './check';
import type { TrendEntry } from './trend/series';
import type { Position, Vehicle } from './vehicle';
import type { LineDepths } from './verdict/lines';
import type { TireStatus } from './verdict/tire';

/** A saved check as lists show it. */
export interface CheckSummary extends Pick<
  Check,
  'id' | 'takenAt' | 'date' | 'odometer' | 'distanceUnit'
> {
  /** Its place in the order saved. */
  seq: number;
  tires: TireStatus[];
}

export interface OdometerRecord {
  checkId: string;
  date: string;
  odometer: number;
}

export interface VehicleOverview extends Vehicle {
  lastCheck: CheckSummary | null;
  lastOdometer: number | null;
}

/** The check that a refused odometer would be out of order with. */
export interface OdometerConflict extends OdometerRecord {
  side: 'earlier' | 'later';
}

export interface WearHistory {
  /** The lines of the newest check. */
  lines: LineDepths;
  tires: { position: Position; entries: TrendEntry[] }[];
}

/** The stored vehicles and checks. Each write happens whole or not at all. */
export interface Garage {
  listVehicles(): Promise<VehicleOverview[]>;
  saveVehicle(vehicle: Vehicle): Promise<void>;
  /** Resolves to the names of the photos that went with it. */
  deleteVehicle(id: string): Promise<string[]>;

  /** Newest first. */
  listChecks(vehicleId: string, limit: number, beforeSeq?: number): Promise<CheckSummary[]>;
  getCheck(id: string): Promise<Check | null>;
  /** Stores nothing if there is a conflict. Saving an id again replaces that check. */
  saveCheck(check: Check): Promise<OdometerConflict | null>;
  setOdometer(checkId: string, odometer: number | null): Promise<OdometerConflict | null>;
  /** Makes `positions` the tires that this check marks as replaced or moved. */
  setRestarts(checkId: string, positions: Position[]): Promise<void>;
  /** Resolves to the names of the photos that went with it. */
  deleteCheck(id: string): Promise<string[]>;

  wearHistory(vehicleId: string): Promise<WearHistory | null>;
  getCheckAt(seq: number): Promise<Check | null>;
  photoNames(): Promise<string[]>;
}

export type OpenFailure = 'newer' | 'in-use' | 'unreadable';

export class GarageOpenError extends Error {
  constructor(readonly reason: OpenFailure) {
    super(`The database cannot be opened: ${reason}`);
    this.name = 'GarageOpenError';
  }
}
