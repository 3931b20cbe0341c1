import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';

const CRAMPED_UNDER = 440;

/** The room that the system bars and the keyboard leave. */
export function useRoom() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { textScale } = useTheme();
  const free = height - top - Math.max(bottom, keyboard);
  return {
    /** As if text were its normal size. */
    height: free / textScale,
    /** Only what is essential fits. */
    cramped: free < CRAMPED_UNDER,
    keyboardUp: keyboard > 0,
  };
}
