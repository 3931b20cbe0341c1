import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { space } from './tokens';

const PADDING = { paddingHorizontal: space.lg, paddingBottom: space.lg };
/** Otherwise new first rows, such as better search matches, would land above the view. */
const FROM_THE_TOP = { disabled: true };

/** A long list that fills the rest of a Frame. */
export function List<T>(props: FlashListProps<T>) {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
