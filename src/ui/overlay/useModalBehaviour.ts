import { useEffect, useEffectEvent, type ComponentRef, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** Android's back button dismisses the top overlay. */
export function useModalBehaviour(
  _panel: RefObject<ComponentRef<typeof View> | null>,
  onTop: boolean,
  onDismiss: () => void,
): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!onTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onTop]);
}

/** Called just before an overlay is drawn. Returns what to do once it has closed. */
export function releaseFocus(): (() => void) | undefined {
  Keyboard.dismiss();
  return undefined;
}
