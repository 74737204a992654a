import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { showMenu } from '@/components/dialogs';
import { blockSender } from '@/features/privacy/blockSender';
import { useMessageStore } from '@/stores/useMessageStore';
import type { Message, MessageRow } from '@pfmail/common/messages';
import { deleteMessage, moveTo } from '../moving';

interface MessageActionsProps {
    row: MessageRow;
    /** Undefined until the whole message has loaded. */
    message: Message | undefined;
    onLeave: () => void;
}

/** The header's buttons, and the More menu. */
export function MessageActions({ row, onLeave }: MessageActionsProps): ReactNode {
    const { t } = useTranslation();
    const change = useMessageStore((store) => store.change);
    const andLeave = (action: () => void) => (): void => {
        action();
        onLeave();
    };

    const openMenu = (): void =>
        showMenu(undefined, [
            {
                icon: row.isStarred ? 'star' : 'star-outline',
                label: t(row.isStarred ? 'mail.unstar' : 'mail.star'),
                onPress: () => change(row.id, { isStarred: !row.isStarred }),
            },
            {
                icon: 'mail-unread-outline',
                label: t('mail.markUnread'),
                onPress: andLeave(() => change(row.id, { isRead: false })),
            },
            !row.isOutgoing &&
                row.state !== 'junk' && {
                    icon: 'alert-circle-outline',
                    label: t('privacy.markJunk'),
                    onPress: andLeave(() => moveTo(row, 'junk')),
                },
            !row.isOutgoing &&
                row.from !== '' && {
                    icon: 'ban-outline',
                    label: t('privacy.block'),
                    onPress: async () => (await blockSender(row)) && onLeave(),
                },
        ]);

    return (
        <>
            {row.state === 'inbox' && (
                <IconButton
                    icon="archive-outline"
                    label={t('mail.archive')}
                    onPress={andLeave(() => moveTo(row, 'archived'))}
                />
            )}
            {row.state !== 'inbox' && !row.isOutgoing && (
                <IconButton
                    icon="file-tray-outline"
                    label={t('mail.moveToInbox')}
                    onPress={andLeave(() => moveTo(row, 'inbox'))}
                />
            )}
            {row.state !== 'scheduled' && (
                <IconButton
                    icon="trash-outline"
                    label={t('common.delete')}
                    onPress={async () => (await deleteMessage(row)) && onLeave()}
                />
            )}
            <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
        </>
    );
}
