import { phrases } from '../words';

export const months = phrases(`
    stycznia|styczeń|sty, lutego|luty|lut, marca|marzec|mar, kwietnia|kwiecień|kwi, maja|maj, czerwca|czerwiec|cze,
    lipca|lipiec|lip, sierpnia|sierpień|sie, września|wrzesień|wrz, października|październik|paź,
    listopada|listopad|lis, grudnia|grudzień|gru`);
export const weekdays = phrases(`
    poniedziałek|pon|pn, wtorek|wt, środa|środę|śr, czwartek|czw, piątek|pt, sobota|sobotę|sob,
    niedziela|niedzielę|niedz|nd`);
export const nearDays = phrases(`dziś|dzisiaj|dniu dzisiejszym, jutro|dniu jutrzejszym, pojutrze`);
export const beforeDay = phrases(`dnia, do`);
export const following = phrases(`przyszł*, następn*`);
export const until = phrases(`do, a`);
export const beforeTime = phrases(`godz., godz, godzinie, godzina`);
export const afterTime: string[] = [];
export const notDays = phrases(`wielki piątek`);
