import { t } from 'i18next';
import { pickLaterTime } from '@/components/pickLaterTime';
import { formatMoment } from '@/services/formatting';
import type { MessageRow } from '@pfmail/common/messages';
import { changeWithUndo } from './moving';

/** Asks until when, and snoozes the message. False if the user gave up. */
export async function snooze(message: MessageRow): Promise<boolean> {
    const until = await pickLaterTime(t('mail.snoozeTitle'), t('mail.snooze'));
    if (!until) return false;
    const text = t('mail.snoozedUntil', { moment: formatMoment(until) });
    changeWithUndo(message, { snoozedUntil: until.toISOString() }, text);
    return true;
}
