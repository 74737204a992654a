import { daysFromNow, usualTimes } from '@/services/usualTimes';
import { MINUTE_MS } from '@pfmail/common/time';
import { pickDateTime } from './pickDateTime';

/** Asks until when something is put off, and offers the usual times. */
export function pickLaterTime(title: string, confirmLabel: string): Promise<Date | undefined> {
    const earliest = new Date(Date.now() + MINUTE_MS);
    return pickDateTime({ title, confirmLabel, initial: daysFromNow(1), presets: usualTimes(earliest), earliest });
}
