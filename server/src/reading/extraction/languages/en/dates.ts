import { phrases } from '../words';

export const months = phrases(`
    january|jan, february|feb, march|mar, april|apr, may, june|jun, july|jul, august|aug, september|sept|sep,
    october|oct, november|nov, december|dec`);
export const weekdays = phrases(`
    monday|mon, tuesday|tues|tue, wednesday|weds|wed, thursday|thurs|thur|thu, friday|fri, saturday|sat, sunday|sun`);
export const nearDays = phrases(`today|tonight|this morning|this afternoon|this evening, tomorrow, day after tomorrow`);
export const beforeDay = phrases(`
    on, by, due, before, until, date, arrive, arrives, arriving, delivery, expected, eta`);
export const following = phrases(`next`);
export const until = phrases(`to, until, till, through, and`);
export const beforeTime = phrases(`at`);
export const afterTime = phrases(`hrs, o'clock`);
export const notDays = phrases(`{black|good} friday, cyber monday, {saturday|sunday} delivery`);
