import { useEffect, useMemo, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

export interface Raising {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  onLayout(event: LayoutChangeEvent): void;
  onFocus(): void;
  onBlur(): void;
}

/** Scrolls a field to the top while it is typed in. The system would show the field alone, and hide what is under it. */
export function useRaiseAboveKeyboard(): Raising {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const field = useRef({ y: 0, focused: false }).current;
  const raise = useRef(() => field.focused && scrollRef.current?.scrollTo({ y: field.y })).current;
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', raise);
    return () => subscription.remove();
  }, [raise]);
  return useMemo<Raising>(
    () => ({
      scrollRef,
      onLayout: ({ nativeEvent }) => void (field.y = nativeEvent.layout.y),
      onFocus() {
        field.focused = true;
        if (Keyboard.isVisible()) raise();
      },
      onBlur: () => void (field.focused = false),
    }),
    [field, raise],
  );
}
