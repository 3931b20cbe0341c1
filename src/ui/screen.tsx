import { createContext, use, useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './header';
import { useRoom } from './room';
import { themedStyles } from './theme';
import { size, space } from './tokens';

type FrameProps = HeaderProps & { children?: ReactNode };

/** The header over a centered column, for content that scrolls by itself or not at all. */
export function Frame({ children, inModal, ...header }: FrameProps & { inModal?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role={inModal ? undefined : 'main'}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.column}>
        <Header {...header} />
        {children}
      </View>
    </View>
  );
}

interface Props extends FrameProps {
  /** The main actions. They stay at the bottom, unless the keyboard or large text needs the room. */
  footer?: ReactNode;
  /** Comes after everything else, so that it can appear late and move nothing. */
  trailer?: ReactNode;
  /** How much to keep in view between a focused field and the keyboard. */
  keyboardClearance?: number;
}

const PIN_FOOTER_FROM = 440;

const ScrollContext = createContext<(target: View) => void>(() => {});

/** Scrolls the surrounding screen to a view inside it. */
export const useScrollTo = () => use(ScrollContext);

export function Screen({ footer, trailer, keyboardClearance = 120, children, ...header }: Props) {
  const styles = useStyles();
  const room = useRoom();
  const pinned = !room.keyboardUp && room.height >= PIN_FOOTER_FROM;
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const scrollTo = useCallback((target: View) => {
    if (!content.current) return;
    target.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }, []);
  const actions = footer ? (
    <View style={[styles.footer, pinned && styles.pinned]}>{footer}</View>
  ) : null;
  return (
    <Frame {...header}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <ScrollContext value={scrollTo}>{children}</ScrollContext>
        </View>
        {!pinned && actions}
        {trailer}
      </KeyboardAwareScrollView>
      {pinned && actions}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  pinned: { borderTopWidth: 1, borderColor: colors.sunken },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
