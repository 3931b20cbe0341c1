import { View } from 'react-native';

import type { Slot } from '../../core/draft/draft';
import { isOpen, isSameSlot } from '../../core/draft/progress';
import { themedStyles } from '../../ui/theme';
import type { Measuring } from './use-measuring';

/** A dash for each groove, grouped by tire. The header says the same in words. */
export function ProgressBar({ slots, slot, draft, vehicle }: Measuring & { slots: Slot[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {slots.map((each, index) => {
        const reached = isSameSlot(each, slot) || !isOpen(draft, vehicle, each);
        const startsTire = index > 0 && each.groove === 'inner';
        return (
          <View
            key={index}
            style={[styles.dash, reached && styles.reached, startsTire && styles.apart]}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3 },
  dash: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.ink },
  apart: { marginLeft: 5 },
}));
