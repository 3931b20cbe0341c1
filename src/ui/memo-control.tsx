import { memo, useCallback, useLayoutEffect, useRef, type FunctionComponent } from 'react';

/**
 * `memo` for a control, which also ignores a new `onPress` and still calls the latest one.
 * Otherwise each key press in a field would redraw every control on its screen.
 */
export function memoControl<Props extends { onPress: () => void }>(
  render: FunctionComponent<Props>,
) {
  const Memoized = memo(render);
  return function Control(props: Props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current(), []);
    return <Memoized {...props} onPress={onPress} />;
  };
}
