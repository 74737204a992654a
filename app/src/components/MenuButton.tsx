import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';
import { showMenu, type MenuItem } from './dialogs';

interface MenuButtonProps extends Omit<IconButtonProps, 'icon' | 'onPress'> {
    /** What the menu is about. */
    title: string;
    items: (MenuItem | false)[];
}

/** Three dots, which open a menu. */
export function MenuButton({ title, items, ...button }: MenuButtonProps): ReactNode {
    return <IconButton icon="ellipsis-horizontal" tone="quiet" {...button} onPress={() => showMenu(title, items)} />;
}
