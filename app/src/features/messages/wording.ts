import { t } from 'i18next';
import type { MessageRow } from '@pfmail/common/messages';

export function subjectOf({ subject }: MessageRow): string {
    return subject || t('mail.noSubject');
}

/** Who it is from or, for the user's own mail, who it is to. */
export function correspondentOf({ state, isOutgoing, to, from, fromName }: MessageRow): string {
    if (!isOutgoing) return fromName || from || t('mail.unknownSender');
    if (to.length > 0) return t('mail.toPeople', { people: to.join(', ') });
    return t(state === 'draft' ? 'mail.noRecipient' : 'mail.copiesOnly');
}

/** What must be known before the message is opened. Its view gives the reason. */
export function warningOf({ state, isOutgoing, junkReason, sendFailures }: MessageRow): string | undefined {
    if (state === 'junk' && junkReason) return t('privacy.likelyScam');
    if (!sendFailures?.length) return undefined;
    const recipient = sendFailures.map((failure) => failure.recipient).join(', ');
    return t(isOutgoing ? 'mail.notDelivered' : 'mail.notForwarded', { recipient });
}
