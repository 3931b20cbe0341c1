import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, type Tone } from './tokens';

export function Chip({
  text,
  tone = 'neutral',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[tone].tint }]}>
      {icon}
      <Text preset="tag" color={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    padding: space.xs,
    borderRadius: radius.control,
  },
  text: { paddingHorizontal: 6 },
});
