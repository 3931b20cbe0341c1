import { lowestBy } from '../../core/lists';
import { distance, type Point } from '../../core/reading/photo';

export const POINTS = [0, 1, 2, 3] as const;
const [, RIM_BOTTOM, GROOVE_BOTTOM, TREAD] = POINTS;

/** How wide the coin is shown once its rim is known, in screen points. */
const COIN_POINTS = 250;
const GRAB_POINTS = 30;
const TAP_SLOP_POINTS = 2;
/** Past two screen points a pixel, zooming shows nothing more. */
const MAX_SCALE = 2;

export interface Tapping {
  image: Point;
  /** The pixel in the middle of the canvas. */
  center: Point;
  /** Screen points per image pixel. */
  scale: number;
  minScale: number;
  /** The points so far, in order, each with the scale at which it was last placed. */
  points: { at: Point; scale: number }[];
  /** Wins when points lie on top of each other. */
  selected: number | null;
  /** The finger that is down. `index` is null when it moves the photo rather than a point. */
  drag: { index: number | null; from: Point; origin: Point; before: Tapping['points'] } | null;
}

/** A `finger` is in screen points from the middle of the canvas. */
export type TapAction =
  | { type: 'down' | 'move'; finger: Point }
  | { type: 'up' | 'cancel' | 'seat' }
  | { type: 'select'; index: number }
  | { type: 'zoom'; factor: number; finger: Point };

type Size = { width: number; height: number };

export function startTapping(image: Size, canvas: Size): Tapping {
  const scale = Math.min(canvas.width / image.width, canvas.height / image.height);
  const center: Point = [image.width / 2, image.height / 2];
  return {
    image: [image.width, image.height],
    center,
    scale,
    minScale: scale,
    points: [],
    selected: null,
    drag: null,
  };
}

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));
const plus = (a: Point, b: Point, times: number): Point => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
];
const inImage = ([x, y]: Point, { image }: Tapping): Point => [
  clamp(x, 0, image[0]),
  clamp(y, 0, image[1]),
];
const pixelAt = (finger: Point, state: Tapping) => plus(state.center, finger, 1 / state.scale);
const allowedScale = (scale: number, state: Tapping) => clamp(scale, state.minScale, MAX_SCALE);

function press(state: Tapping, finger: Point): Tapping {
  const { points, scale, selected } = state;
  const at = inImage(pixelAt(finger, state), state);
  const reach = (point: { at: Point }) => distance(point.at, at) * scale;
  // The tread lies close to the rim bottom, so while it is being placed only the top can be held.
  const holdable = points.length === TREAD ? points.slice(0, RIM_BOTTOM) : points;
  const near = holdable.filter((point) => reach(point) <= GRAB_POINTS);
  const held = near.find((point) => points.indexOf(point) === selected) ?? lowestBy(near, reach);
  const start = { from: finger, before: points };
  if (held && points.length > RIM_BOTTOM)
    return { ...state, drag: { ...start, index: points.indexOf(held), origin: held.at } };
  if (points.length === POINTS.length)
    return { ...state, drag: { ...start, index: null, origin: state.center } };
  return {
    ...state,
    points: [...points, { at, scale }],
    drag: { ...start, index: points.length, origin: at },
  };
}

function move(state: Tapping, finger: Point): Tapping {
  const { drag, scale } = state;
  if (!drag) return state;
  const shift = plus(finger, drag.from, -1);
  if (drag.index === null)
    return { ...state, center: inImage(plus(drag.origin, shift, -1 / scale), state) };
  const moved = { at: inImage(plus(drag.origin, shift, 1 / scale), state), scale };
  // A groove bottom that still sits on the rim bottom goes along with it.
  const follows = (index: number) =>
    drag.index === RIM_BOTTOM && drag.before[index]?.at === drag.origin;
  return {
    ...state,
    points: state.points.map((point, index) =>
      index === drag.index || follows(index) ? moved : point,
    ),
  };
}

/** Puts the groove bottom on the rim bottom, where it is for a seated coin. */
function seat(state: Tapping): Tapping {
  const rimBottom = state.points[RIM_BOTTOM];
  if (!rimBottom || state.points.length !== GROOVE_BOTTOM) return state;
  return { ...state, points: [...state.points, { ...rimBottom }] };
}

function release({ drag, ...rest }: Tapping): Tapping {
  const state = { ...rest, drag: null };
  const [top, bottom] = state.points;
  if (drag?.index !== RIM_BOTTOM || !top || !bottom) return state;
  if (drag.before.length === RIM_BOTTOM) {
    const scale = allowedScale(COIN_POINTS / distance(top.at, bottom.at), state);
    return { ...state, scale, center: plus(top.at, plus(bottom.at, top.at, -1), 0.5) };
  }
  // Beside the rim bottom, a drag fits the outline and a tap places the groove bottom.
  const wasTap = distance(bottom.at, drag.origin) * state.scale < TAP_SLOP_POINTS;
  if (!wasTap || drag.before.length !== GROOVE_BOTTOM) return state;
  return {
    ...state,
    points: [...drag.before, { at: pixelAt(drag.from, state), scale: state.scale }],
  };
}

export function tapReducer(state: Tapping, action: TapAction): Tapping {
  switch (action.type) {
    case 'down':
      return press(state, action.finger);
    case 'move':
      return move(state, action.finger);
    case 'up':
      return release(state);
    case 'cancel':
      return { ...state, points: state.drag?.before ?? state.points, drag: null };
    case 'seat':
      return seat(state);
    case 'select':
      return { ...state, selected: action.index };
    case 'zoom': {
      const scale = allowedScale(state.scale * action.factor, state);
      return {
        ...state,
        scale,
        center: inImage(plus(pixelAt(action.finger, state), action.finger, -1 / scale), state),
      };
    }
  }
}

/** How coarse the taps that set the depth were. Zooming in afterwards does not make them finer. */
export function imagePxPerPoint({ points }: Tapping): number {
  return 1 / Math.min(...points.slice(RIM_BOTTOM).map(({ scale }) => scale));
}
