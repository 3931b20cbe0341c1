export const MAX_VEHICLES = 20;
export const MAX_NAME_LENGTH = 40;

export const VEHICLE_TYPES = ['car', 'motorcycle'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** In the order of a walk around the vehicle. */
export const POSITIONS = ['FL', 'FR', 'RR', 'RL', 'SPARE', 'F', 'R'] as const;
export type Position = (typeof POSITIONS)[number];

/** On a motorcycle, inner is the left groove and outer the right. */
export const GROOVES = ['inner', 'center', 'outer'] as const;
export type Groove = (typeof GROOVES)[number];

export interface Vehicle {
  id: string;
  name: string;
  type: VehicleType;
  hasSpare: boolean;
  winterTires: boolean;
  distanceUnit: DistanceUnit;
  createdAt: string;
}

export function positionsOf({ type, hasSpare }: Pick<Vehicle, 'type' | 'hasSpare'>): Position[] {
  if (type === 'motorcycle') return ['F', 'R'];
  return hasSpare ? ['FL', 'FR', 'RR', 'RL', 'SPARE'] : ['FL', 'FR', 'RR', 'RL'];
}

type NameResult = { status: 'read'; name: string } | { status: 'refused'; cause: 'empty' | 'long' };

export function readVehicleName(text: string): NameResult {
  const name = text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (name.replace(/\p{Cf}/gu, '').trim() === '') return { status: 'refused', cause: 'empty' };
  if ([...name].length > MAX_NAME_LENGTH) return { status: 'refused', cause: 'long' };
  return { status: 'read', name };
}
