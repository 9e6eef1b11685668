import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../Button';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  destructive?: boolean;
}

export interface ActionMenuProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onDismiss'> {
  /** False stands for an item that is not on offer. */
  items: (MenuItem | false)[];
}

/** A menu at the bottom of the screen, where a thumb reaches. It closes itself when an item is chosen. */
export function ActionMenu({ items, ...sheet }: ActionMenuProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <View role="menu" aria-label={sheet.title}>
        {items
          .filter((item) => item !== false)
          .map(({ label, onPress, ...item }) => (
            <ListRow
              key={label}
              {...item}
              kind="menuitem"
              title={label}
              onPress={() => {
                sheet.onDismiss();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

export interface MenuButtonProps extends Omit<ActionMenuProps, 'onDismiss'> {
  label: string;
  icon?: IconName;
}

export function MenuButton({ label, icon = 'dots-vertical', ...menu }: MenuButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setOpen(true)} />
      {open && <ActionMenu {...menu} onDismiss={() => setOpen(false)} />}
    </>
  );
}
