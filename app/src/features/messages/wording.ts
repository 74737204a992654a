import { t } from 'i18next';
import type { MessageRow } from '@pfmail/common/messages';

export function subjectOf({ subject }: MessageRow): string {
    return subject || t('mail.noSubject');
}

/** Who it is from or, for the user's own mail, who it is to. */
export function correspondentOf({ isOutgoing, to, from, fromName }: MessageRow): string {
    if (isOutgoing) return t('mail.toPeople', { people: to.join(', ') });
    return fromName || from || t('mail.unknownSender');
}
