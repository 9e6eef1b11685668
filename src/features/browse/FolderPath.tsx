import { useLingui } from '@lingui/react/macro';
import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ROOT_FOLDER, type Folder, type FolderId } from '@/core';
import { folderTitle } from '@/features/folders/folderNames';
import { Icon, RADIUS, Text, Touchable } from '@/ui';

/** The way up from a folder, one tap to any level. A long one shows its end. */
export function FolderPath({ parents, onOpen }: { parents: Folder[]; onOpen(id: FolderId): void }): ReactNode {
  const { t } = useLingui();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const steps = [{ id: ROOT_FOLDER, title: t`Top level` }, ...parents];
  return (
    <View role="group" aria-label={t`Path`} style={styles.path}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => row.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.steps}
      >
        {steps.map((step, at) => (
          <Fragment key={step.id}>
            <Icon name={at === 0 ? 'arrow-up-left' : 'chevron-right'} size={16} />
            <Touchable label={folderTitle(step)} onPress={() => onOpen(step.id)} style={styles.step}>
              <Text variant="label" tone="primary" numberOfLines={1}>
                {folderTitle(step)}
              </Text>
            </Touchable>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flex: 1 },
  steps: { alignItems: 'center', paddingStart: 10, paddingEnd: 4 },
  step: { maxWidth: 240, alignItems: 'center', paddingHorizontal: 6, borderRadius: RADIUS.button },
});
