import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PanResponder, View, type ViewStyle } from 'react-native';
import { SLOP, type PanProps } from './Pan.types';

const STYLES = { x: { touchAction: 'pan-y', userSelect: 'none' }, y: { touchAction: 'none', userSelect: 'none' } };

/** A mouse's drag ends in a click on what it dragged. */
function swallowClick(): void {
  const swallow = (event: Event): void => event.stopPropagation();
  addEventListener('click', swallow, true);
  setTimeout(() => removeEventListener('click', swallow, true));
}

/** Without gesture-handler, which phones load with their root view but a browser would load just for this. */
export function Pan(props: PanProps): ReactNode {
  const { axis, style, children } = props;
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponderCapture: () => (latest.current.onTouch?.(), false),
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        axis === 'x' ? Math.abs(dx) > Math.max(SLOP.x, 2 * Math.abs(dy)) : Math.abs(dy) > SLOP.y,
      onStartShouldSetPanResponder: () => axis === 'y',
      onPanResponderGrant: () => latest.current.onStart(),
      onPanResponderMove: (_event, { dx, dy }) => latest.current.onMove(axis === 'x' ? dx : dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease() {
        swallowClick();
        latest.current.onEnd(true);
      },
      onPanResponderTerminate: () => latest.current.onEnd(false),
    }),
  );
  return (
    <View {...panHandlers} style={[STYLES[axis] as ViewStyle, style]}>
      {children}
    </View>
  );
}
