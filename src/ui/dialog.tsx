import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './layout';
import { Heading, Text } from './text';
import { themedStyles } from './theme';
import { size, space } from './tokens';

interface Props {
  title: string;
  text?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. It sits low, within reach of the thumb. */
export function Dialog({ title, text, onClose, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <Card gap="md" style={{ marginTop: top, marginBottom: bottom }}>
            <Heading>{title}</Heading>
            {text ? <Text>{text}</Text> : null}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  page: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    padding: space.lg,
  },
}));
