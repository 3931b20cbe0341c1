import { memo } from 'react';
import { View } from 'react-native';

import type { Slot } from '../../core/draft/draft';
import { isOpen, isSameSlot } from '../../core/draft/progress';
import { themedStyles } from '../../ui/theme';
import type { Measuring } from './use-measuring';

/** A dash for each groove, grouped by tire. The header says the same in words. */
export function ProgressBar({ slots, slot, draft, vehicle }: Measuring & { slots: Slot[] }) {
  return (
    <View aria-hidden style={useStyles().bar}>
      {slots.map((each, index) => (
        <Dash
          key={index}
          reached={isSameSlot(each, slot) || !isOpen(draft, vehicle, each)}
          apart={index > 0 && each.groove === 'inner'}
        />
      ))}
    </View>
  );
}

const Dash = memo(function Dash({ reached, apart }: { reached: boolean; apart: boolean }) {
  const styles = useStyles();
  return <View style={[styles.dash, reached && styles.reached, apart && styles.apart]} />;
});

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3 },
  dash: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.ink },
  apart: { marginLeft: 5 },
}));
