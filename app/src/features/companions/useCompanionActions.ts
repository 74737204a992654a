import { t } from 'i18next';
import type { MenuItem } from '@/components/dialogs';
import { pickLaterTime } from '@/components/pickLaterTime';
import { remindOfMessage } from '@/features/reminders/reminding';
import { newId } from '@/services/ids';
import { queueSavingAttachments, queueTask } from '@/stores/companionCalls';
import { useSettings } from '@/stores/useAccountStore';
import { showToast } from '@/stores/useFeedbackStore';
import type { Message, MessageRow } from '@pfmail/common/messages';

async function addToCalendar(row: MessageRow): Promise<void> {
    const fireAt = await pickLaterTime(t('companions.addToCalendar'), t('companions.add'));
    if (fireAt) remindOfMessage(row, fireAt);
}

function makeTask({ id }: MessageRow): void {
    queueTask({ id: newId(), messageId: id });
    showToast({ text: t('companions.taskMade') });
}

function saveAttachments({ id, attachments }: Message): void {
    queueSavingAttachments({ messageId: id });
    showToast({ text: t('companions.saved', { count: attachments.length }) });
}

/** A message's menu items for the companion apps. Each is false while its link is off. */
export function useCompanionActions(row: MessageRow, message: Message | undefined): (MenuItem | false)[] {
    const { linkCalendar, linkNotes, linkDocs } = useSettings();
    // Editing or sending a draft replaces it, which would leave a link that leads nowhere.
    const isLasting = row.state !== 'draft';
    return [
        linkCalendar &&
            isLasting && {
                icon: 'calendar-outline',
                label: t('companions.addToCalendar'),
                onPress: () => addToCalendar(row),
            },
        linkNotes &&
            isLasting && { icon: 'checkbox-outline', label: t('companions.makeTask'), onPress: () => makeTask(row) },
        linkDocs &&
            !!message?.attachments.length && {
                icon: 'documents-outline',
                label: t('companions.saveAttachments'),
                onPress: () => saveAttachments(message),
            },
    ];
}
