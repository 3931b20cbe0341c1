import { View } from 'react-native';

import { entryAt } from '../../core/draft/draft';
import { withTyped } from '../../core/draft/edits';
import { memoControl } from '../../ui/memo-control';
import { useRoom } from '../../ui/room';
import { Text } from '../../ui/text';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useApp } from '../state/app-context';
import { withUnit } from '../words/depths';
import { useWords } from '../words/words-context';
import { StepButtons } from './step-buttons';
import { useJustChanged } from './use-just-changed';
import type { Measuring } from './use-measuring';

const PAD_ROWS = [0, 6, 12].map((first) => Array.from({ length: 6 }, (_, index) => first + index));

export function GaugeFooter(measuring: Measuring) {
  const { t, unit } = useWords();
  const styles = useStyles();
  const { narrow } = useTheme();
  const { haptics } = useApp().ports;
  const { keyboardUp } = useRoom();
  const { draft, slot, previous } = measuring;
  const justTapped =
    useJustChanged(slot.position) && previous && entryAt(draft, previous.slot).typed?.text;
  if (unit === 'mm' || keyboardUp) return <StepButtons {...measuring} alwaysNext />;

  function enter(value: number) {
    haptics.tap();
    measuring.advance((current) =>
      withTyped(current, slot, { text: String(value), unit: '32nds' }, measuring.earlierNm),
    );
  }

  return (
    <>
      {!narrow && <Text preset="label">{t('gauge.pad')}</Text>}
      <View role="group" aria-label={t('gauge.pad')} style={styles.pad}>
        {PAD_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((value) => (
              <Key
                key={value}
                value={value}
                disabled={justTapped === String(value)}
                onPress={() => enter(value)}
              />
            ))}
          </View>
        ))}
      </View>
      <StepButtons {...measuring} />
    </>
  );
}

const Key = memoControl(function Key({
  value,
  ...control
}: {
  value: number;
  disabled: boolean;
  onPress: () => void;
}) {
  const words = useWords();
  const styles = useStyles();
  const { narrow } = useTheme();
  const text = words.number(value);
  return (
    <Touchable
      label={withUnit(words, text)}
      {...control}
      style={[styles.key, !narrow && styles.tall]}
    >
      <Text preset="heading" align="center">
        {text}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  pad: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: size.button - space.xs },
}));
