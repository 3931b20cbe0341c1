import { StyleSheet, View } from 'react-native';

import type { Groove } from '../../core/vehicle';
import type { Basis } from '../../core/verdict/lines';
import { Icon } from '../../ui/icon';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Ruler, rulerEnd, RulerLabels } from '../verdict/ruler';
import type { TireView } from '../words/tire';
import { spoken } from '../words/words';
import { useWords } from '../words/words-context';

const NAME_WIDTH = 48;
const CHARACTER_WIDTH = 8.5;

interface Props {
  basis: Basis;
  grooves: TireView['grooves'];
  /** Makes each row a button that measures its groove again. */
  onPress?: (groove: Groove) => void;
}

/** A tire's three grooves on one scale. Large text puts each ruler under its name and value. */
export function GrooveRows({ basis, grooves, onPress }: Props) {
  const { t } = useWords();
  const { colors, largeText, textScale } = useTheme();
  const endNm = rulerEnd(grooves.map(({ view }) => view));
  const rows = grooves.map((row) => ({ ...row, value: row.view?.value ?? t('groove.skipped') }));
  // Every row's columns get the same width, so that the lines run straight through all three.
  const nameWidth = NAME_WIDTH * textScale;
  const valueWidth =
    (Math.max(...rows.map(({ value }) => value.length)) + 1) * CHARACTER_WIDTH * textScale;

  return (
    <View>
      {rows.map(({ groove, name, view, value }) => {
        const label = spoken(
          name,
          view?.estimate && value,
          view?.range ?? value,
          view?.verdictLabel,
        );
        const ruler = (
          <View style={largeText ? styles.wide : styles.grow}>
            <Ruler
              lines={basis.lines}
              view={view}
              endNm={endNm}
              height={onPress && !largeText ? size.touch : 32}
            />
          </View>
        );
        const cells = (
          <>
            <Caption style={largeText ? styles.spare : { width: nameWidth }}>{name}</Caption>
            {!largeText && ruler}
            <Text
              preset="figure"
              color={view ? 'ink' : 'muted'}
              align="right"
              style={!largeText && { width: valueWidth }}
            >
              {value}
            </Text>
            {onPress && <Icon name="edit" size={16} color={colors.muted} />}
            {largeText && ruler}
          </>
        );
        return onPress ? (
          <Touchable
            key={groove}
            label={t('result.measureAgain', { groove: label })}
            onPress={() => onPress(groove)}
            style={styles.row}
          >
            {cells}
          </Touchable>
        ) : (
          <View key={groove} accessible role="img" aria-label={label} style={styles.row}>
            {cells}
          </View>
        );
      })}
      <View style={!largeText && { paddingLeft: nameWidth }}>
        <RulerLabels basis={basis} endNm={endNm} compact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  grow: { flex: 1 },
  spare: { flexGrow: 1 },
  wide: { width: '100%' },
});
