import MaterialIcon from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { Tone } from './Text';
import { useColors } from './theme';

export type IconName = keyof typeof MaterialIcon.glyphMap;

/** An icon that is drawn before this has finished is drawn a second time. */
export const loadIconFont = (): Promise<void> => MaterialIcon.loadFont();

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'secondaryText',
  testID,
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  const color = useColors()[tone];
  return (
    <MaterialIcon
      aria-hidden
      testID={testID}
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
