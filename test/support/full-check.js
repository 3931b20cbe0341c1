import { in32nds } from './build';

/** Every method and every extra, with two photos. */
export const MIXED_TIRES = {
  FL: [1.7, { photoMm: 3.4, errorMm: 0.62, photoName: 'one.jpg' }, null],
  FR: ['gbp-20p:shows bar:above', 'bar:above', 'krw-100:keep'],
  RR: [in32nds(3), 0, { photoMm: 5, photoName: 'two.jpg' }],
};

export const MIXED_OPTIONS = {
  odometer: 42_180,
  extras: {
    FL: { condition: { bulge: true, cracks: false }, dotText: '0316' },
    RL: { restart: true },
  },
};
