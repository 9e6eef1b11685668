import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { heading, useLargeText } from './accessibility';
import { Text } from './Text';

interface TitlesProps {
  title: string;
  subtitle?: string;
  level: 1 | 2;
  variant?: 'heading' | 'title';
  /** Where the title is cut short. Large text gets twice as many. */
  lines?: number;
  style: StyleProp<ViewStyle>;
}

/** The heading of a screen or a sheet. */
export function Titles({ title, subtitle, level, variant, lines, style }: TitlesProps): ReactNode {
  const large = useLargeText();
  return (
    <View style={style}>
      <Text
        variant={variant && !large ? variant : 'title'}
        numberOfLines={lines && large ? 2 * lines : lines}
        {...heading(level)}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="detail" numberOfLines={large ? 3 : 2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
