import type { IconName } from '@/components/Icon';
import type { MessageState } from '@pfmail/common/messages';

export const STATE_ICONS: Record<MessageState, IconName> = {
    inbox: 'file-tray-outline',
    snoozed: 'time-outline',
    draft: 'document-outline',
    scheduled: 'calendar-outline',
    sent: 'paper-plane-outline',
    archived: 'archive-outline',
    junk: 'warning-outline',
    trash: 'trash-outline',
};
