import { t } from 'i18next';
import { pickDateTime } from '@/components/pickDateTime';
import { formatMoment } from '@/services/formatting';
import type { MessageRow } from '@pfmail/common/messages';
import { MINUTE_MS } from '@pfmail/common/time';
import { changeWithUndo } from './moving';

const [MORNING_HOUR, EVENING_HOUR] = [9, 18];
const [MONDAY, SATURDAY] = [1, 6];

/** Asks until when, and snoozes the message. False if the user gave up. */
export async function snooze(message: MessageRow): Promise<boolean> {
    const now = new Date();
    const at = (days: number, hour = MORNING_HOUR): Date =>
        new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, hour);
    const daysUntil = (weekday: number): number => (weekday - now.getDay() + 7) % 7 || 7;
    const presets = [
        { label: t('mail.snoozeTimes.evening'), value: at(0, EVENING_HOUR) },
        { label: t('mail.snoozeTimes.tomorrow'), value: at(1) },
        { label: t('mail.snoozeTimes.weekend'), value: at(daysUntil(SATURDAY)) },
        { label: t('mail.snoozeTimes.nextWeek'), value: at(daysUntil(MONDAY)) },
    ];
    const earliest = new Date(now.getTime() + MINUTE_MS);
    const until = await pickDateTime({
        title: t('mail.snoozeTitle'),
        confirmLabel: t('mail.snooze'),
        initial: at(1),
        presets: presets.filter(({ value }) => value >= earliest).sort((a, b) => +a.value - +b.value),
        earliest,
    });
    if (!until) return false;
    const text = t('mail.snoozedUntil', { moment: formatMoment(until) });
    changeWithUndo(message, { snoozedUntil: until.toISOString() }, text);
    return true;
}
