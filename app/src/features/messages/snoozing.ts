import { t } from 'i18next';
import { pickDateTime } from '@/components/pickDateTime';
import { formatMoment } from '@/services/formatting';
import { daysFromNow, usualTimes } from '@/services/usualTimes';
import type { MessageRow } from '@pfmail/common/messages';
import { MINUTE_MS } from '@pfmail/common/time';
import { changeWithUndo } from './moving';

/** Asks until when, and snoozes the message. False if the user gave up. */
export async function snooze(message: MessageRow): Promise<boolean> {
    const earliest = new Date(Date.now() + MINUTE_MS);
    const until = await pickDateTime({
        title: t('mail.snoozeTitle'),
        confirmLabel: t('mail.snooze'),
        initial: daysFromNow(1),
        presets: usualTimes(earliest),
        earliest,
    });
    if (!until) return false;
    const text = t('mail.snoozedUntil', { moment: formatMoment(until) });
    changeWithUndo(message, { snoozedUntil: until.toISOString() }, text);
    return true;
}
