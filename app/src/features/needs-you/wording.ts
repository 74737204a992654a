/** How a card says when. */
import { t } from 'i18next';
import {
    dayOf,
    deviceTimeZone,
    formatDay,
    formatMoment,
    formatMoney,
    formatNearDay,
    formatTime,
    joined,
} from '@/services/formatting';
import type { Occurrence } from '@pfmail/common/action-item-facts';
import type { Bill, Invitation, Parcel } from '@pfmail/common/action-items';
import type { Day } from '@pfmail/common/api';
import { addDays, daysBetween, isDay, isTimeZone, wallClockIn } from '@pfmail/common/time';

export function whenOf({ eventStart, eventEnd }: Occurrence): string {
    if (isDay(eventStart)) {
        const [from, lastDay] = [formatNearDay(eventStart), eventEnd ? addDays(eventEnd, -1) : eventStart];
        const days = lastDay > eventStart ? t('needsYou.longRange', { from, to: formatDay(lastDay) }) : from;
        return t('needsYou.invitation.allDay', { days });
    }
    const from = formatMoment(eventStart);
    if (!eventEnd || eventEnd === eventStart) return from;
    return dayOf(eventEnd) === dayOf(eventStart)
        ? t('needsYou.range', { from, to: formatTime(eventEnd) })
        : t('needsYou.longRange', { from, to: formatMoment(eventEnd) });
}

/** The start on the organiser's clock, when that differs. One call gives the time and its label, so they agree. */
export function organiserTimeOf({ eventStart, timeZone, isAllDay }: Invitation): string | undefined {
    if (isAllDay || !timeZone || !isTimeZone(timeZone)) return undefined;
    const start = new Date(eventStart);
    const [theirs, mine] = [wallClockIn(start, timeZone), wallClockIn(start, deviceTimeZone())];
    if (theirs === mine) return undefined;
    const weekday = theirs.slice(0, 10) === mine.slice(0, 10) ? undefined : 'short';
    const time = start.toLocaleString(undefined, {
        weekday,
        hour: 'numeric',
        minute: '2-digit',
        timeZone,
        timeZoneName: 'short',
    });
    return t('needsYou.invitation.organiserTime', { time });
}

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;

export function repetitionOf({ recurrenceRule = '', recurrenceId, laterOccurrences }: Invitation): string | undefined {
    if (recurrenceId) return t('needsYou.invitation.oneOfSeries');
    const frequency = FREQUENCIES.find((each) => recurrenceRule.includes(`FREQ=${each}`));
    // "Every week" would mislead for a meeting on each working day.
    const isPlain = !recurrenceRule.includes(',') && !(frequency === 'DAILY' && recurrenceRule.includes('BY'));
    if (!frequency || !isPlain) return laterOccurrences?.length ? t('needsYou.invitation.repeats.other') : undefined;
    const count = Number(/INTERVAL=(\d+)/.exec(recurrenceRule)?.[1] ?? 1);
    return t(`needsYou.invitation.repeats.${frequency}`, { count });
}

export function moveOf({ previous = {} }: Invitation): string | undefined {
    const { eventStart, eventEnd, location, recurrenceRule } = previous;
    const value = joined(eventStart && whenOf({ eventStart, eventEnd }), location);
    if (value) return t('needsYou.invitation.movedFrom', { value });
    return recurrenceRule === undefined ? undefined : t('needsYou.invitation.repeatChanged');
}

export function dueOf({ dueDate, isCollected }: Pick<Bill, 'dueDate' | 'isCollected'>, today: Day): string {
    if (!dueDate) return t('needsYou.bill.noDay');
    const days = daysBetween(today, dueDate);
    const distance = days < 0 ? 'past' : ((['today', 'tomorrow'] as const)[days] ?? 'ahead');
    return t(`needsYou.bill.${isCollected ? 'collected' : 'due'}.${distance}`, { count: Math.abs(days) });
}

export function billChangeOf({ previous, currency, isCorrected }: Bill): string | undefined {
    if (isCorrected || !previous) return undefined;
    const { amount, dueDate } = previous;
    const value = joined(amount && formatMoney(amount, currency), dueDate && formatDay(dueDate));
    return t('needsYou.bill.changedFrom', { value });
}

export function arrivalOf({ arrivalFrom, arrivalDate, progress }: Parcel, today: Day): string {
    if (progress === 'ready-for-collection') return t('needsYou.parcel.readyForCollection');
    if (!arrivalDate) return t('needsYou.parcel.noDay');
    const day = formatDay(arrivalDate);
    if (arrivalDate < today) return t('needsYou.parcel.expected', { day });
    if (arrivalFrom && arrivalFrom < arrivalDate && today < arrivalDate) {
        if (arrivalFrom <= today) return t('needsYou.parcel.byDay', { day });
        return t('needsYou.parcel.on', { day: t('needsYou.longRange', { from: formatDay(arrivalFrom), to: day }) });
    }
    const near = (['today', 'tomorrow'] as const)[daysBetween(today, arrivalDate)];
    return near ? t(`needsYou.parcel.${near}`) : t('needsYou.parcel.on', { day });
}

export function slotOf({ slotStart, slotEnd }: Parcel): string | undefined {
    // A slot is on the recipient's wall clock, so no zone may shift it.
    const [from, to] = [slotStart, slotEnd].map((time) => time && formatTime(`2000-01-01T${time}:00Z`, 'UTC'));
    if (from && to) return t('needsYou.range', { from, to });
    return to ? t('needsYou.parcel.by', { time: to }) : from && t('needsYou.parcel.after', { time: from });
}
