import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Nm } from '../../core/depth/units';
import { RATE_DISTANCE, type TrendEstimate } from '../../core/trend/trend';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { PlotLabels } from '../words/trend';
import { dotted } from '../words/words';

const HEIGHT = 80;
const MARGIN = 6;
/** More dots than this would only overlap. */
const MAX_DOTS = 30;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** Depth against distance, with the fitted line and the dashed recommended line. */
export function TrendPlot({
  trend,
  recommendedNm,
  labels,
}: {
  trend: TrendEstimate;
  recommendedNm: Nm;
  labels: PlotLabels;
}) {
  const { t } = useTranslation();
  const { ink, drawing } = useTheme().colors;
  const { points, last, rateNm } = trend;
  const odometers = points.map(({ odometer }) => odometer);
  const depths = points.map(({ valueNm }) => valueNm);
  const [start, end] = [Math.min(...odometers), last.odometer];
  const [meanDepth, meanOdometer] = [mean(depths), mean(odometers)];
  const fitted = (odometer: number) =>
    meanDepth - (rateNm * (odometer - meanOdometer)) / RATE_DISTANCE;
  const top = Math.max(recommendedNm, fitted(start), ...depths);
  const bottom = Math.min(recommendedNm, fitted(end), ...depths);
  const x = (odometer: number) => `${2 + (96 * (odometer - start)) / (end - start)}%`;
  const y = (depthNm: Nm) => MARGIN + ((HEIGHT - 2 * MARGIN) * (top - depthNm)) / (top - bottom);
  const stride = Math.ceil(points.length / MAX_DOTS);
  const dots = points.filter((point, index) => index % stride === 0 || point === last);
  const dashed = { x1: 0, x2: '100%', stroke: ink, strokeWidth: 1.5, strokeDasharray: '3 3' };
  return (
    <View accessible role="img" aria-label={t('trend.plot', labels)}>
      <Caption>{dotted(labels.first, labels.firstDepth)}</Caption>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Line {...dashed} y1={y(recommendedNm)} y2={y(recommendedNm)} />
        <Line
          x1={x(start)}
          y1={y(fitted(start))}
          x2={x(end)}
          y2={y(fitted(end))}
          stroke={drawing}
          strokeWidth={2}
        />
        {dots.map(({ seq, odometer, valueNm }) => (
          <Circle key={seq} cx={x(odometer)} cy={y(valueNm)} r={3.5} fill={ink} />
        ))}
      </Svg>
      <Caption align="right">{dotted(labels.last, labels.lastDepth)}</Caption>
      <Row wrap={false}>
        <Svg aria-hidden width={21} height={2}>
          <Line {...dashed} y1={1} y2={1} />
        </Svg>
        <Caption>{labels.line}</Caption>
      </Row>
    </View>
  );
}
