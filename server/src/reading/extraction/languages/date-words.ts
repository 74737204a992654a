import * as de from './de/dates';
import * as en from './en/dates';
import * as es from './es/dates';
import * as fr from './fr/dates';
import * as it from './it/dates';
import type { Language } from './language';
import * as nl from './nl/dates';
import * as pl from './pl/dates';
import * as pt from './pt/dates';

/** In `months`, `weekdays` and `nearDays`, one entry holds every spelling of one thing, divided by `|`. */
export interface DateWords {
    /** January first. */
    months: string[];
    /** Monday first. */
    weekdays: string[];
    /** Today, tomorrow, the day after. */
    nearDays: string[];
    /** These hold a day's name and mean no near day. */
    notDays: string[];
    /** Stand before a day, and tell 3/4 from a fraction. */
    beforeDay: string[];
    /** Before a weekday, these rule out today. */
    following: string[];
    /** Joins the ends of a range. */
    until: string[];
    /** Stand before and after a time, and tell 7.25 from a price. */
    beforeTime: string[];
    afterTime: string[];
}

export const DATE_WORDS: Record<Language, DateWords> = { en, de, fr, es, it, nl, pt, pl };
