import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder } from '@/core';
import { IconButton, TOUCH_TARGET } from '@/ui';
import { folderTitle } from './folderNames';
import type { Branches } from './useBranches';

/** Opens and closes a branch. A leaf keeps the room, so that the rows line up. */
export function BranchButton({ folder, branches }: { folder: Folder; branches: Branches }): ReactNode {
  const { t } = useLingui();
  const { children, isOpen, toggle } = branches;
  if (!children) return null;
  if (!children.has(folder.id)) return <View style={styles.leaf} />;
  const name = folderTitle(folder);
  const open = isOpen(folder.id);
  return (
    <IconButton
      icon={open ? 'chevron-up' : 'chevron-down'}
      label={open ? t`Collapse ${name}` : t`Expand ${name}`}
      onPress={() => toggle(folder.id)}
    />
  );
}

const styles = StyleSheet.create({ leaf: { width: TOUCH_TARGET } });
