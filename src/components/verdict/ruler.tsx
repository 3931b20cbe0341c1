import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { fromMm, type Nm } from '../../core/depth/units';
import type { Basis, LineDepths } from '../../core/verdict/lines';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { toneOf } from '../drawings/verdict-mark';
import type { GrooveView } from '../words/groove';
import { rulerLabels } from '../words/lines';
import { useWords } from '../words/words-context';

/** About a new car tire. */
const USUAL_END_NM = fromMm(8);
/** The scale stops short of the edge, so that an open range can run off its end. */
const SCALE_PERCENT = 96;

export function rulerEnd(views: readonly (GrooveView | null)[]): Nm {
  const ends = views.map((view) => view?.span?.highNm ?? 0).filter(Number.isFinite);
  return Math.max(USUAL_END_NM, ...ends);
}

const percent = (depthNm: Nm, endNm: Nm) => Math.min(100, (depthNm / endNm) * SCALE_PERCENT);

interface Scale {
  lines: LineDepths;
  endNm: Nm;
  height: number;
}

function bar({ endNm, height }: Scale, fromNm: Nm, toNm: Nm, thickness: number) {
  const [from, to] = [percent(fromNm, endNm), percent(toNm, endNm)];
  return { x: `${from}%`, width: `${to - from}%`, y: (height - thickness) / 2, height: thickness };
}

/** A reading's range on a scale, crossed by the solid legal line and the dashed recommended one. */
export function Ruler({ view, ...scale }: Scale & { view: GrooveView | null }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={scale.height}>
      <Zones {...scale} />
      {view?.span && (
        <Rect
          {...bar(scale, view.span.lowNm, view.span.highNm, 18)}
          rx={view.span.highNm === Infinity ? 0 : 4}
          fill={colors[toneOf(view.verdict)].shape}
        />
      )}
      <Lines {...scale} />
    </Svg>
  );
}

const Zones = memo(function Zones(scale: Scale) {
  const { colors } = useTheme();
  const { legalNm, recommendedNm } = scale.lines;
  return (
    <>
      <Rect {...bar(scale, 0, legalNm, 12)} fill={colors.danger.tint} />
      <Rect {...bar(scale, legalNm, recommendedNm, 12)} fill={colors.caution.tint} />
      <Rect {...bar(scale, recommendedNm, scale.endNm, 12)} fill={colors.positive.tint} />
    </>
  );
});

const Lines = memo(function Lines({ lines, endNm, height }: Scale) {
  const { ink } = useTheme().colors;
  const line = (depthNm: Nm) => {
    const x = `${percent(depthNm, endNm)}%`;
    return { x1: x, x2: x, y1: 0, y2: height, stroke: ink, strokeWidth: 1.5 };
  };
  return (
    <>
      <Line {...line(lines.legalNm)} />
      <Line {...line(lines.recommendedNm)} strokeDasharray="2 2" />
    </>
  );
});

interface LabelProps {
  basis: Basis;
  endNm: Nm;
  /** Under a short ruler, the labels start at its left end. */
  compact?: boolean;
}

/** The labels meet midway between their lines, and wrap rather than collide. */
export const RulerLabels = memo(function RulerLabels({ basis, endNm, compact }: LabelProps) {
  const [first, second] = rulerLabels(useWords(), basis);
  const midway = percent((basis.lines.legalNm + basis.lines.recommendedNm) / 2, endNm);
  return (
    <Row aria-hidden gap="md" style={styles.labels}>
      <Caption
        align={second ? 'right' : 'center'}
        style={!compact && { minWidth: `${second ? midway : midway * 2}%` }}
      >
        {first}
      </Caption>
      {second ? <Caption>{second}</Caption> : null}
    </Row>
  );
});

const styles = StyleSheet.create({ labels: { rowGap: 0 } });
