import { t } from 'i18next';

const [MORNING_HOUR, EVENING_HOUR] = [9, 18];
const [MONDAY, SATURDAY] = [1, 6];

export function daysFromNow(days: number, hour = MORNING_HOUR): Date {
    const now = new Date();
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, hour);
}

/** The moments that people put things off until, soonest first. */
export function usualTimes(earliest: Date): { label: string; value: Date }[] {
    const daysUntil = (weekday: number): number => (weekday - new Date().getDay() + 7) % 7 || 7;
    const times = [
        { label: t('common.usualTimes.evening'), value: daysFromNow(0, EVENING_HOUR) },
        { label: t('common.usualTimes.tomorrow'), value: daysFromNow(1) },
        { label: t('common.usualTimes.weekend'), value: daysFromNow(daysUntil(SATURDAY)) },
        { label: t('common.usualTimes.nextWeek'), value: daysFromNow(daysUntil(MONDAY)) },
    ];
    return times.filter(({ value }) => value >= earliest).sort((a, b) => +a.value - +b.value);
}
