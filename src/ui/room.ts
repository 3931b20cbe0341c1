import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';

/** The height that the system bars and the keyboard leave, as if text were its normal size. */
export function useRoom() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { textScale } = useTheme();
  return {
    height: (height - top - Math.max(bottom, keyboard)) / textScale,
    keyboardUp: keyboard > 0,
  };
}
