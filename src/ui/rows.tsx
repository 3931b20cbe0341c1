import { Pressable, StyleSheet, Switch } from 'react-native';

import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Caption, Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface Labels {
  label: string;
  detail?: string;
}

function RowLabels({ label, detail }: Labels) {
  return (
    <Stack grow gap="xs">
      <Text preset="label">{label}</Text>
      {detail ? <Caption>{detail}</Caption> : null}
    </Stack>
  );
}

interface LinkProps extends Labels {
  spoken?: string;
  onPress: () => void;
  /** Set on a row that opens in place. */
  expanded?: boolean;
}

export function LinkRow({ spoken, onPress, expanded, ...labels }: LinkProps) {
  const inPlace: IconName = expanded ? 'up' : 'down';
  return (
    <Touchable
      label={spoken ?? labels.label}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabels {...labels} />
      <Icon name={expanded === undefined ? 'forward' : inPlace} size={20} />
    </Touchable>
  );
}

export function ToggleRow({
  value,
  onChange,
  ...labels
}: Labels & { value: boolean; onChange: (value: boolean) => void }) {
  const { colors } = useTheme();
  return (
    <Stack style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.grow]}
      >
        <RowLabels {...labels} />
      </Pressable>
      <Switch
        aria-label={labels.label}
        value={value}
        onValueChange={onChange}
        hitSlop={space.md}
        trackColor={{ false: colors.drawing, true: colors.ink }}
        thumbColor={colors.surface}
        {...{ activeThumbColor: colors.surface }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  grow: { flex: 1 },
});
