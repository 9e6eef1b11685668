import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import type { Bookmark } from '@/core';
import { slide } from '@/ui';
import { Pan } from '../Pan';
import type { Triage } from './triage';

/** From here on, letting go does it. */
const FROM_DP = { star: 56, readLater: 176, delete: 104 };
/** Further than any list is wide. */
const AWAY_DP = 700;

export interface Swipe {
  bookmark: Bookmark;
  offset: Animated.Value;
  kind: Triage;
  armed: boolean;
}

interface Target {
  bookmark: Bookmark;
  show(swipe: Swipe | null): void;
}

/** A card calls this when a finger comes down on it. */
export const AimSwipe = createContext<(target: Target) => void>(() => {});

function stageAt(distance: number): Pick<Swipe, 'kind' | 'armed'> {
  const kind = distance < 0 ? 'delete' : distance < FROM_DP.readLater ? 'star' : 'readLater';
  return { kind, armed: Math.abs(distance) >= FROM_DP[kind] };
}

interface Props {
  onSwiped(kind: Triage, bookmark: Bookmark): Promise<unknown>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One recogniser for all the cards inside it, so that a card costs no more to draw for being swipeable. */
export function SwipeArea({ onSwiped, style, children }: Props): ReactNode {
  const aimed = useRef<Target>(null);
  const moving = useRef<Swipe & Target>(null);
  const aim = useCallback((target: Target) => void (aimed.current = target), []);

  function start(): void {
    moving.current = aimed.current && { ...aimed.current, offset: new Animated.Value(0), ...stageAt(0) };
    moving.current?.show(moving.current);
  }

  function move(distance: number): void {
    const swipe = moving.current;
    if (!swipe) return;
    swipe.offset.setValue(distance);
    const stage = stageAt(distance);
    if (stage.kind !== swipe.kind || stage.armed !== swipe.armed) swipe.show((moving.current = { ...swipe, ...stage }));
  }

  async function end(released: boolean): Promise<void> {
    const swipe = moving.current;
    moving.current = null;
    if (!swipe) return;
    const { kind, armed, bookmark, offset, show } = swipe;
    if (released && armed && kind === 'delete') {
      await slide(offset, -AWAY_DP);
      await onSwiped(kind, bookmark);
    } else if (released && armed) void onSwiped(kind, bookmark);
    await slide(offset, 0);
    show(null);
  }

  return (
    <Pan
      axis="x"
      onTouch={() => (aimed.current = null)}
      onStart={start}
      onMove={move}
      onEnd={(released) => void end(released)}
      style={style}
    >
      <AimSwipe value={aim}>{children}</AimSwipe>
    </Pan>
  );
}
