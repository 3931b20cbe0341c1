import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Live } from './live';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, type Tone } from './tokens';

interface Props {
  tone?: Tone;
  title?: string;
  text: string;
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', title, text, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[tone].tint }]}>
      {title ? (
        <Text preset="strong" color={tone === 'neutral' ? 'ink' : tone}>
          {title}
        </Text>
      ) : null}
      <Text>{text}</Text>
      {children}
    </View>
  );
}

/** Something that the user has just tried did not work. */
export function Failure({ text }: { text: string }) {
  return (
    <Live role="alert" spoken={text}>
      <Notice tone="danger" text={text} />
    </Live>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
