import type { ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

export interface StoredImageProps {
  /** A data URI. */
  uri: string;
  style: StyleProp<ImageStyle>;
  testID: string;
}

/** Decoration only. The key keeps a reused card from showing its last picture while the next is decoded. */
export function StoredImage({ uri, ...props }: StoredImageProps): ReactNode {
  return <Image key={uri} {...props} aria-hidden source={{ uri }} fadeDuration={0} />;
}
