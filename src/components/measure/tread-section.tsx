import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { readingAt } from '../../core/draft/to-check';
import { hasValue } from '../../core/reading/reading';
import { GROOVES } from '../../core/vehicle';
import { Drawing } from '../../ui/drawing';
import { font } from '../../ui/fonts';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { GROOVE_PITCH, treadPicture } from '../drawings/tread';
import { readingTexts } from '../words/depths';
import { grooveName } from '../words/names';
import { capitalized } from '../words/words';
import { useWords } from '../words/words-context';
import type { Measuring } from './use-measuring';

/** Which groove to measure, with the values of this tire's other grooves above them. */
export function TreadSection({ slot, tab, draft, basis }: Measuring) {
  const words = useWords();
  const { t } = words;
  const { colors } = useTheme();
  const type = basis.vehicleType;
  const picture = useMemo(
    () => treadPicture(GROOVES.indexOf(slot.groove), tab === 'gauge', colors),
    [slot.groove, tab, colors],
  );
  const label = t(`measure.where.${type}.${slot.groove}`);
  return (
    <View accessible role="img" aria-label={label}>
      <Drawing picture={picture} />
      <View style={[styles.row, styles.values]}>
        {GROOVES.map((groove) => {
          const reading = groove !== slot.groove && readingAt(draft, { ...slot, groove }, type);
          return (
            <Text key={groove} preset="tag" align="center" style={styles.value}>
              {reading && hasValue(reading) && readingTexts(words, reading, basis.lines).value}
            </Text>
          );
        })}
      </View>
      <View style={styles.row}>
        <Caption style={styles.side}>{t(`measure.sides.${type}.first`)}</Caption>
        {GROOVES.map((groove) => (
          <Caption
            key={groove}
            align="center"
            style={styles.column}
            {...(groove === slot.groove && { color: 'ink' })}
          >
            {capitalized(grooveName(words, groove, type))}
          </Caption>
        ))}
        <Caption align="right" style={styles.side}>
          {t(`measure.sides.${type}.last`)}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  values: { position: 'absolute', top: 8, left: 0, right: 0 },
  column: { minWidth: GROOVE_PITCH },
  value: { minWidth: GROOVE_PITCH, fontFamily: font.condensed },
  side: { flex: 1 },
});
