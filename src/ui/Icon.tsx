import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { Tone } from './Text';
import { useColors } from './theme';

export type IconName = keyof typeof MaterialIcon.glyphMap;

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'secondaryText',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const color = useColors()[tone];
  return (
    <MaterialIcon
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
