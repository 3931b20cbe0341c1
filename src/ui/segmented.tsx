import { View } from 'react-native';

import { Stack } from './layout';
import { Caption, Text } from './text';
import { themedStyles, useTheme } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './touchable';

interface Props<T> {
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T | null;
  onChange: (option: T) => void;
  /** The options switch what is shown below, and are not a value. */
  tabs?: boolean;
  disabled?: boolean;
}

export function Segmented<T>({
  label,
  options,
  labelOf,
  value,
  onChange,
  tabs,
  disabled,
}: Props<T>) {
  const styles = useStyles();
  const { narrow, largeText } = useTheme();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={String(option)}
            label={labelOf(option)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[styles.option, (!tabs || largeText) && styles.roomy, chosen && styles.chosen]}
          >
            <Text
              preset={tabs && narrow ? 'tag' : 'label'}
              color={chosen ? 'ink' : 'muted'}
              align="center"
            >
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A segmented control under its label, for a form. */
export function Choice<T>({ hint, ...control }: Props<T> & { hint?: string }) {
  return (
    <Stack>
      <Text preset="label">{control.label}</Text>
      <Segmented {...control} />
      {hint ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  option: {
    flexGrow: 1,
    borderRadius: radius.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  roomy: { minWidth: size.button, paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.surface, borderColor: colors.muted },
}));
