import { useEffect, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { slide } from '../slide';

const RISE = 24;
const SLOP = 8;
const FAR = 96;
/** In dp a millisecond. */
const FLICK = 1;

/** A panel's offset from its place. It rises as it appears, and pulling `handle` down far or fast dismisses it. */
export function useSlide(onDismiss: () => void): { offset: Animated.Value; handle: GestureResponderHandlers } {
  const dismiss = useLatestCallback(onDismiss);
  const [{ offset, settle, handle }] = useState(() => {
    const offset = new Animated.Value(RISE);
    const settle = (): void => void slide(offset, 0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
      onPanResponderRelease(_event, { dy, vy }) {
        // Also when it is dismissed, since a form may ask first and stay.
        settle();
        if (dy > FAR || (dy > SLOP && vy > FLICK)) dismiss();
      },
      onPanResponderTerminate: settle,
    });
    return { offset, settle, handle: panHandlers };
  });
  useEffect(() => {
    settle();
    return () => offset.stopAnimation();
  }, [offset, settle]);
  return { offset, handle };
}
