import { View } from 'react-native';

import { withTyped } from '../../core/draft/edits';
import { useRoom } from '../../ui/room';
import { Text } from '../../ui/text';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius, size } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useApp } from '../state/app-context';
import { withUnit } from '../words/depths';
import { useWords } from '../words/words-context';
import { StepButtons } from './step-buttons';
import type { Measuring } from './use-measuring';

const PAD_ROWS = [0, 6, 12].map((first) => Array.from({ length: 6 }, (_, index) => first + index));

export function GaugeFooter(measuring: Measuring) {
  const words = useWords();
  const styles = useStyles();
  const { narrow } = useTheme();
  const { haptics } = useApp().ports;
  const { keyboardUp } = useRoom();
  if (words.unit === 'mm' || keyboardUp) return <StepButtons {...measuring} alwaysNext />;

  function enter(value: number) {
    haptics.tap();
    measuring.advance((draft) =>
      withTyped(draft, measuring.slot, { text: String(value), unit: '32nds' }),
    );
  }

  return (
    <>
      {!narrow && <Text preset="label">{words.t('gauge.pad')}</Text>}
      <View role="group" aria-label={words.t('gauge.pad')} style={styles.pad}>
        {PAD_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((value) => (
              <Touchable
                key={value}
                label={withUnit(words, words.number(value))}
                onPress={() => enter(value)}
                style={[styles.key, !narrow && styles.tall]}
              >
                <Text preset="heading" align="center">
                  {words.number(value)}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <StepButtons {...measuring} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
  key: {
    flex: 1,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: size.button - 4 },
}));
