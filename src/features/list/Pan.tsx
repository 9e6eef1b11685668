import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SLOP, type PanProps } from './Pan.types';

/** The start of the screen's edge belongs to the system's gesture for going back. */
const ACROSS = {
  activeOffsetX: [-SLOP.x, SLOP.x] as [number, number],
  failOffsetY: [-12, 12] as [number, number],
  hitSlop: { left: -24 },
};
const DOWN = { activeOffsetY: [-SLOP.y, SLOP.y] as [number, number] };

/** Apart from the hook, in whose argument the worklets plugin would compile the callbacks for the UI thread. */
function configOf({ axis, onStart, onMove, onEnd }: PanProps): Parameters<typeof usePanGesture>[0] {
  return {
    ...(axis === 'x' ? ACROSS : DOWN),
    testID: `pan-${axis}`,
    disableReanimated: true,
    onActivate: onStart,
    onUpdate: (event) => onMove(axis === 'x' ? event.translationX : event.translationY),
    onDeactivate: (event) => onEnd(!event.canceled),
  };
}

/** A view that reports drags along one axis. */
export function Pan(props: PanProps): ReactNode {
  const { onTouch, style, children } = props;
  const gesture = usePanGesture(configOf(props));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style} onStartShouldSetResponderCapture={() => (onTouch?.(), false)}>
        {children}
      </View>
    </GestureDetector>
  );
}
