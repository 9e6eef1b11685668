import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { heading, useLargeText } from './accessibility';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { GUTTER } from './theme';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Draws the back button as a cross named "Close". */
  closes?: boolean;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, closes, actions }: TopBarProps): ReactNode {
  const { t } = useLingui();
  const large = useLargeText();
  // A title with a subtitle can be a page's, and of any length.
  const pageLines = large ? 2 : 1;
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={closes ? 'close' : 'arrow-left'}
          label={closes ? t`Close` : t`Back`}
          tone="text"
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, !onBack && styles.titlesFirst]}>
        <Text
          variant={subtitle || large ? 'title' : 'heading'}
          numberOfLines={subtitle ? pageLines : undefined}
          {...heading(1)}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" numberOfLines={large ? 3 : 1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  titles: { flex: 1, paddingHorizontal: 4, paddingVertical: 4 },
  titlesFirst: { paddingStart: GUTTER },
});
