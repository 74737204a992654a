import { phrases } from '../words';

export const months = phrases(`
    gennaio|gen, febbraio|feb, marzo|mar, aprile|apr, maggio|mag, giugno|giu, luglio|lug, agosto|ago,
    settembre|sett|set, ottobre|ott, novembre|nov, dicembre|dic`);
export const weekdays = phrases(`
    lunedì|lun, martedì|mar, mercoledì|mer, giovedì|gio, venerdì|ven, sabato|sab, domenica|dom`);
export const nearDays = phrases(`oggi|stasera|in giornata|data odierna, domani, dopodomani`);
export const beforeDay = phrases(`il, entro, scadenza`);
export const following = phrases(`prossim*`);
export const until = phrases(`al, alle, e, e il, e le, fino al`);
export const beforeTime = phrases(`ore, alle, dalle`);
export const afterTime: string[] = [];
export const notDays = phrases(`venerdì santo`);
