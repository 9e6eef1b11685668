import type { ReactNode } from 'react';
// @ts-expect-error -- react-native-web ships no types
import { unstable_createElement as createElement } from 'react-native-web';
import type { StoredImageProps } from './StoredImage';

/** React Native's `Image` loads each picture twice in a browser, and is drawn three times for it. */
export function StoredImage({ uri, ...props }: StoredImageProps): ReactNode {
  return createElement('img', { ...props, src: uri, alt: '', draggable: false });
}
