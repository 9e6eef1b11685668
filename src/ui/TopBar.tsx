import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { GUTTER } from './theme';
import { Titles } from './Titles';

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
  // A title with a subtitle can be a page's, and of any length.
  const size = subtitle ? { lines: 1 } : ({ variant: 'heading' } as const);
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
      <Titles
        title={title}
        subtitle={subtitle}
        level={1}
        {...size}
        style={[styles.titles, !onBack && styles.titlesFirst]}
      />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  titles: { flex: 1, paddingHorizontal: 4, paddingVertical: 4 },
  titlesFirst: { paddingStart: GUTTER },
});
