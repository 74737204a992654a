/** What can be done to a message where it lies. Its header, its More menu, and its row's swipes all draw on this. */
import { t } from 'i18next';
import type { IconName } from '@/components/Icon';
import { STATE_ICONS } from '@/features/folders/icons';
import { blockSender } from '@/features/privacy/blockSender';
import { useMessageStore } from '@/stores/useMessageStore';
import { isDiscarded } from '@pfmail/common/message-lists';
import type { MessageChange, MessageRow } from '@pfmail/common/messages';
import { toggleLabel } from './labelling';
import { deleteMessage, moveElsewhere, moveTo } from './moving';
import { snooze } from './snoozing';

export interface MessageAction {
    icon: IconName;
    label: string;
    onPress: () => void;
}

type ActionName = 'shelve' | 'delete' | 'star' | 'read' | 'snooze' | 'label' | 'move' | 'junk' | 'block';

/** An action is false where it does not apply. `onLeave` is called once one has put the message away. */
export function actionsFor(row: MessageRow, onLeave?: () => void): Record<ActionName, MessageAction | false> {
    const { state, isOutgoing, isRead, isStarred } = row;
    const isUnsent = state === 'draft' || state === 'scheduled';
    const change = (change: MessageChange): void => useMessageStore.getState().change(row.id, change);
    const thenLeave = (action: () => Promise<boolean> | void) => async (): Promise<void> => {
        if ((await action()) !== false) onLeave?.();
    };

    const home = isOutgoing ? 'sent' : 'inbox';
    const shelf = state === home ? 'archived' : home;
    return {
        shelve: !isUnsent && {
            icon: STATE_ICONS[shelf],
            label: t(`mail.shelve.${shelf}`),
            onPress: thenLeave(() => moveTo(row, shelf)),
        },
        delete: state !== 'scheduled' && {
            icon: 'trash-outline',
            label: t('common.delete'),
            onPress: thenLeave(() => deleteMessage(row)),
        },
        star: {
            icon: isStarred ? 'star' : 'star-outline',
            label: t(isStarred ? 'mail.unstar' : 'mail.star'),
            onPress: () => change({ isStarred: !isStarred }),
        },
        read: !isUnsent && {
            icon: isRead ? 'mail-unread-outline' : 'mail-open-outline',
            label: t(isRead ? 'mail.markUnread' : 'mail.markRead'),
            onPress: thenLeave(() => change({ isRead: !isRead })),
        },
        snooze: !isOutgoing &&
            !isDiscarded(row) && {
                icon: 'time-outline',
                label: t('mail.snooze'),
                onPress: thenLeave(() => snooze(row)),
            },
        label: !isUnsent && { icon: 'pricetag-outline', label: t('mail.label'), onPress: () => toggleLabel(row) },
        move: !isUnsent && {
            icon: 'folder-outline',
            label: t('mail.move'),
            onPress: thenLeave(() => moveElsewhere(row)),
        },
        junk: !isOutgoing &&
            state !== 'junk' && {
                icon: STATE_ICONS.junk,
                label: t('privacy.markJunk'),
                onPress: thenLeave(() => moveTo(row, 'junk')),
            },
        block: !isOutgoing &&
            row.from !== '' && {
                icon: 'ban-outline',
                label: t('privacy.block'),
                onPress: thenLeave(() => blockSender(row)),
            },
    };
}
