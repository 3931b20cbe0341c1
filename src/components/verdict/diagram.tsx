import { StyleSheet, View } from 'react-native';

import type { Position } from '../../core/vehicle';
import type { TireStatus } from '../../core/verdict/tire';
import { Drawing } from '../../ui/drawing';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { space, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import {
  byVerdict,
  TIRE_CENTERS,
  VEHICLE_WIDTH,
  vehiclePicture,
  type DrawnTire,
} from '../drawings/vehicle';
import { toneOf } from '../drawings/verdict-mark';
import { tireName } from '../words/names';
import { presentStatus } from '../words/status';
import { spoken } from '../words/words';
import { useWords } from '../words/words-context';

export interface LabelledTire extends DrawnTire {
  figure?: string | null;
  notes: { text: string; tone: Tone }[];
}

interface Props {
  tires: LabelledTire[];
  onPress: (position: Position) => void;
}

/** Each row's labels, left to right, and its height in the drawing's units. */
const ROWS: [Position[], number][] = [
  [['FL', 'FR', 'F'], 130],
  [['RL', 'RR', 'R'], 130],
  [['SPARE'], 52],
];

/** The vehicle from above, with a label beside each tire. Large text puts the labels under it. */
export function Diagram({ tires, onPress }: Props) {
  const words = useWords();
  const { colors, narrow, largeText } = useTheme();
  const scale = narrow ? 0.76 : 1;

  function label({ position, figure, notes }: LabelledTire) {
    const name = tireName(words, position);
    const onLeft = !largeText && TIRE_CENTERS[position][0] < VEHICLE_WIDTH / 2;
    const align = onLeft ? 'right' : undefined;
    // The padding lies over the tire, so the tire is part of the button.
    const beside = {
      width: TIRE_CENTERS[position][0] === VEHICLE_WIDTH / 2 ? ('56%' as const) : ('50%' as const),
      paddingVertical: space.xs,
      [onLeft ? 'paddingRight' : 'paddingLeft']: (VEHICLE_WIDTH / 2) * scale + space.xs,
    };
    return (
      <Touchable
        key={position}
        label={spoken(name, figure, ...notes.map(({ text }) => text))}
        onPress={() => onPress(position)}
        style={largeText ? styles.below : beside}
      >
        <Caption align={align}>{name}</Caption>
        {figure ? (
          <Text preset={figure.length > 7 ? 'figure' : 'heading'} align={align}>
            {figure}
          </Text>
        ) : null}
        {notes.map(({ text, tone }) => (
          <Text key={text} preset="tag" color={tone} align={align}>
            {text}
          </Text>
        ))}
      </Touchable>
    );
  }

  return (
    <View>
      <View style={[styles.drawing, !largeText && StyleSheet.absoluteFill]}>
        <Drawing picture={vehiclePicture(tires, colors)} scale={scale} />
      </View>
      {ROWS.map(([positions, height]) => {
        const row = positions.flatMap((at) => tires.filter(({ position }) => position === at));
        return (
          row.length > 0 && (
            <View
              key={positions[0]}
              style={!largeText && [styles.row, { minHeight: height * scale }]}
            >
              {row.map(label)}
            </View>
          )
        );
      })}
    </View>
  );
}

interface VerdictProps extends Pick<Props, 'onPress'> {
  tires: (TireStatus & { depth?: string | null })[];
}

export function VerdictDiagram({ tires, onPress }: VerdictProps) {
  const words = useWords();
  const { colors } = useTheme();
  const labelled = tires.map((tire): LabelledTire => {
    const { label, marks } = presentStatus(words, [tire]);
    const notes = marks.map(
      ({ text, warning }) => ({ text, tone: warning ? 'danger' : 'neutral' }) as const,
    );
    return {
      ...byVerdict(tire, colors),
      figure: tire.depth,
      notes: [{ text: label, tone: toneOf(tire.verdict) }, ...notes],
    };
  });
  return <Diagram tires={labelled} onPress={onPress} />;
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  below: { paddingVertical: space.sm },
});
