import type { Position, Vehicle } from '../../src/core/vehicle';

export interface SampleVehicle extends Omit<Vehicle, 'createdAt'> {
  daysSinceLastCheck: number;
  odometer: [first: number, last: number];
  dotCode: string;
  /** Each tire's depth a year ago, then its inner, center and outer grooves at the last check. */
  tires: [Position, number, [number, number, number]][];
}

const CAR = { type: 'car', hasSpare: false, winterTires: false, distanceUnit: 'mi' } as const;

export const SAMPLE_VEHICLES: SampleVehicle[] = [
  {
    ...CAR,
    id: 'hatchback',
    name: 'Family hatchback',
    daysSinceLastCheck: 2,
    odometer: [29_400, 42_180],
    dotCode: '2321',
    tires: [
      ['FL', 6.4, [1.7, 3.6, 3.9]],
      ['FR', 6.4, [2.6, 2.7, 2.7]],
      ['RR', 7, [5.3, 5.5, 5.4]],
      ['RL', 7, [5.1, 5.4, 5.2]],
    ],
  },
  {
    ...CAR,
    id: 'van',
    name: 'Work van',
    hasSpare: true,
    daysSinceLastCheck: 44,
    odometer: [81_200, 103_650],
    dotCode: '0820',
    tires: [
      ['FL', 8, [4.9, 5, 4.8]],
      ['FR', 8, [4.8, 5.1, 4.9]],
      ['RR', 6, [2.6, 2, 2.6]],
      ['RL', 6, [2.3, 1.2, 2.2]],
      ['SPARE', 7.5, [7.5, 7.5, 7.5]],
    ],
  },
  {
    ...CAR,
    id: 'tourer',
    name: 'Weekend tourer',
    type: 'motorcycle',
    daysSinceLastCheck: 12,
    odometer: [11_050, 14_300],
    dotCode: '4124',
    tires: [
      ['F', 4.8, [4.1, 3.8, 4.1]],
      ['R', 7, [5.8, 4.4, 5.7]],
    ],
  },
];
