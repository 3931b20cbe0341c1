import { imagePxPerPoint, startTapping, tapReducer } from '../../src/components/photo/tapping';
import { measurePhoto } from '../../src/core/reading/photo';

// A 12-megapixel photo from about 25 cm, where one unzoomed screen point is nearly a millimetre.
const PX_PER_MM = 12;
const TRUE_MM = 1.4;
const START = startTapping({ width: 3000, height: 4000 }, { width: 358, height: 358 });

const fingerAt = ({ center, scale }, mm) => [0, (2100 - mm * PX_PER_MM - center[1]) * scale];

/** Each touch is a tap at a height above the groove's floor, or a drag between two. */
function measure(...touches) {
  const state = touches.reduce((before, touch) => {
    const [from, to = from] = [touch].flat().map((mm) => fingerAt(before, mm));
    return [{ type: 'down', finger: from }, { type: 'move', finger: to }, { type: 'up' }].reduce(
      tapReducer,
      before,
    );
  }, START);
  return measurePhoto(
    'us-quarter',
    state.points.map(({ at }) => at),
    imagePxPerPoint(state),
  );
}

test('a rim bottom left where it was tapped before the zoom is not trusted', () => {
  expect(measure(24.26, -2, -2, TRUE_MM).cause).toBe('small-coin');
});

test('fitting it after the zoom gives the depth', () => {
  expect(measure(24.26, -2, [-2, 0], 0, TRUE_MM)).toEqual({
    status: 'read',
    valueNm: 1_400_000,
    errorNm: 500_000,
  });
});

test('a groove bottom tapped near a misplaced rim bottom stays where it was tapped', () => {
  expect(measure(24.26, -3, [-3, -2], 0, TRUE_MM).cause).toBe('not-seated');
});
