import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PanProps {
  /** A drag along the other axis is left to whatever scrolls. */
  axis: 'x' | 'y';
  /** A finger has come down, and nothing inside has heard of it yet. */
  onTouch?(): void;
  onStart(): void;
  onMove(distance: number): void;
  /** `released` is false when the system took the touch away. */
  onEnd(released: boolean): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How far a finger goes before it is a drag. A card's swipe has to be told from a slanted scroll. */
export const SLOP = { x: 16, y: 4 };
