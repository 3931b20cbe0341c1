import { NM_PER, type Nm } from '../../core/depth/units';
import { RATE_DISTANCE, roundDistance, type TrendEstimate } from '../../core/trend/trend';
import type { DistanceUnit } from '../../core/vehicle';

import { depthText, roughDepthText, withUnit } from './depths';
import { sentences, type Words } from './words';

export function presentEstimate(
  words: Words,
  trend: TrendEstimate,
  unit: DistanceUnit,
  recommendedNm: Nm,
) {
  const { t } = words;
  const {
    rateNm,
    rateErrorNm,
    remaining,
    lowPrecision,
    last,
    points: [first = last],
  } = trend;
  // Tenths, unless the rate is too small to show in them.
  const steps = rateNm < NM_PER[words.unit] / 4 ? 100 : 10;
  const amount = (depthNm: Nm) =>
    words.rate(Math.round((Math.max(0, depthNm) / NM_PER[words.unit]) * steps) / steps);
  const range = withUnit(
    words,
    t('depth.between', { low: amount(rateNm - rateErrorNm), high: amount(rateNm + rateErrorNm) }),
  );
  const ends = {
    first: words.distance(first.odometer, unit),
    last: words.distance(last.odometer, unit),
  };
  const rounded = roundDistance(remaining);
  const left = t(rounded > 0 ? 'trend.left' : 'trend.nearly', {
    distance: words.distance(rounded, unit),
    odometer: ends.last,
  });
  return {
    rate: t('trend.rate', {
      depth: withUnit(words, amount(rateNm)),
      distance: words.distance(RATE_DISTANCE, unit),
    }),
    precision: sentences(
      t('trend.rateRange', { range }),
      lowPrecision && t(`trend.${lowPrecision}`),
    ),
    left: remaining > 0 ? left : t('trend.reached'),
    plot: {
      ...ends,
      line: t('lines.recommendedRuler', { depth: depthText(words, recommendedNm) }),
      firstDepth: roughDepthText(words, first.valueNm),
      lastDepth: roughDepthText(words, last.valueNm),
    },
  };
}

export type PlotLabels = ReturnType<typeof presentEstimate>['plot'];
