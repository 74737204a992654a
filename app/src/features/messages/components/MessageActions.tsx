import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { MenuButton } from '@/components/MenuButton';
import { useCompanionActions } from '@/features/companions/useCompanionActions';
import type { Message, MessageRow } from '@pfmail/common/messages';
import { actionsFor } from '../actions';
import { subjectOf } from '../wording';

interface MessageActionsProps {
    row: MessageRow;
    /** Undefined until the whole message has loaded. */
    message: Message | undefined;
    onLeave: () => void;
}

/** The header's buttons, and the More menu. */
export function MessageActions({ row, message, onLeave }: MessageActionsProps): ReactNode {
    const { t } = useTranslation();
    const { shelve, delete: remove, star, read, snooze, label, move, junk, block } = actionsFor(row, onLeave);
    const companions = useCompanionActions(row, message);
    const menu = [star, read, snooze, label, move, ...companions, junk, block];
    return (
        <>
            {shelve && <IconButton {...shelve} />}
            {remove && <IconButton {...remove} />}
            <MenuButton title={subjectOf(row)} items={menu} tone="ink" label={t('common.more')} />
        </>
    );
}
