import { View } from 'react-native';

import { Stack } from './layout';
import { memoControl } from './memo-control';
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
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={useStyles().track}>
      {options.map((option) => (
        <Option
          key={String(option)}
          label={labelOf(option)}
          chosen={option === value}
          isTab={tabs}
          disabled={disabled}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

interface OptionProps {
  label: string;
  chosen: boolean;
  isTab?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const Option = memoControl(function Option({ chosen, isTab, ...control }: OptionProps) {
  const styles = useStyles();
  const { narrow, largeText } = useTheme();
  return (
    <Touchable
      {...control}
      {...(isTab
        ? { role: 'tab', 'aria-selected': chosen }
        : { role: 'radio', 'aria-checked': chosen })}
      style={[styles.option, (!isTab || largeText) && styles.roomy, chosen && styles.chosen]}
    >
      <Text
        preset={isTab && narrow ? 'tag' : 'label'}
        color={chosen ? 'ink' : 'muted'}
        align="center"
      >
        {control.label}
      </Text>
    </Touchable>
  );
});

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
