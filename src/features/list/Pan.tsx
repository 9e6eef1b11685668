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

/** A view that reports drags along one axis. */
export function Pan({ axis, onTouch, onStart, onMove, onEnd, style, children }: PanProps): ReactNode {
  const gesture = usePanGesture({
    ...(axis === 'x' ? ACROSS : DOWN),
    testID: `pan-${axis}`,
    disableReanimated: true,
    onActivate: onStart,
    onUpdate: (event) => onMove(axis === 'x' ? event.translationX : event.translationY),
    onDeactivate: (event) => onEnd(!event.canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style} onStartShouldSetResponderCapture={() => (onTouch?.(), false)}>
        {children}
      </View>
    </GestureDetector>
  );
}
