import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Row } from './layout';
import { Title } from './text';
import { size, space } from './tokens';

export interface HeaderProps {
  title: string;
  back?: { label: string; onPress: () => void };
  /** Takes the place of the back button on a first screen. */
  logo?: ReactNode;
  action?: ReactNode;
}

export function Header({ title, back, logo, action }: HeaderProps) {
  return (
    <View style={[styles.header, back && styles.withBack]}>
      {back ? <IconButton icon="back" {...back} /> : logo}
      <Row spread style={styles.titles}>
        <Title preset={logo ? 'heading' : 'strong'}>{title}</Title>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  withBack: { gap: space.xs, paddingLeft: space.xs },
  titles: { flex: 1, rowGap: 0 },
});
