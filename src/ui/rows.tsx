import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { Icon } from './icon';
import { Card, Stack } from './layout';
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
  onPress: () => void;
}

export function LinkRow({ onPress, ...labels }: LinkProps) {
  return (
    <Touchable
      label={labels.detail ? `${labels.label}, ${labels.detail}` : labels.label}

      onPress={onPress}
      style={styles.row}
    >
      <RowLabels {...labels} />
      <Icon name="forward" size={20} />
    </Touchable>
  );
}

interface LinkCardProps {
  label: string;
  onPress: () => void;
  leading?: ReactNode;
  children: ReactNode;
}

export function LinkCard({ leading, children, ...link }: LinkCardProps) {
  return (
    <Touchable {...link}>
      <Card style={styles.row}>
        {leading}
        <Stack grow gap="xs">
          {children}
        </Stack>
        <Icon name="forward" size={20} />
      </Card>
    </Touchable>
  );
}

export function ToggleRow({
  value,
  onChange,
  ...labels
}: Labels & { value: boolean; onChange: (value: boolean) => void }) {
  const { colors, scheme } = useTheme();
  const thumbColor = scheme === 'dark' ? colors.muted : colors.surface;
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
        thumbColor={thumbColor}
        // react-native-web has its own name for the thumb's colour when on.
        {...{ activeThumbColor: thumbColor }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  grow: { flex: 1 },
});
