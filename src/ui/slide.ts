import { Animated, Easing, Platform } from 'react-native';

/** Resolves once the offset has got there, or was stopped. */
export const slide = (offset: Animated.Value, toValue: number): Promise<unknown> =>
  new Promise((resolve) =>
    Animated.timing(offset, {
      toValue,
      duration: 140,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(resolve),
  );
