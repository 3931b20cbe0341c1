import { useWindowDimensions } from 'react-native';

import { size, space } from '../../ui/tokens';

/** Enough for a zoomed coin. */
const MIN_HEIGHT = 270;

/** The live view and the photo keep one size, so nothing shifts under a finger as text changes. */
export function usePictureSize() {
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column) - 2 * space.lg;
  return { width, height: Math.max(MIN_HEIGHT, Math.min(width, window.height * 0.45)) };
}
