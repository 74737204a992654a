import { t } from 'i18next';
import { MESSAGE_STATES, type MessageRow } from '@pfmail/common/messages';

export function subjectOf({ subject }: MessageRow): string {
    return subject || t('mail.noSubject');
}

/** Who it is from or, for the user's own mail, who it is to. */
export function correspondentOf({ isOutgoing, to, from, fromName }: MessageRow): string {
    if (isOutgoing) return t('mail.toPeople', { people: to.join(', ') });
    return fromName || from || t('mail.unknownSender');
}

/** Undefined for a folder, whose name is the user's. */
export function builtInTitleOf(list: string): string | undefined {
    const state = MESSAGE_STATES.find((name) => name === list);
    return state && t(`mail.lists.${state}`);
}
