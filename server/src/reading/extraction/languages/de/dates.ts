import { phrases } from '../words';

export const months = phrases(`
    januar|jänner|jan|jän, februar|feb, märz|maerz|mär|mrz, april|apr, mai, juni|jun, juli|jul, august|aug,
    september|sept|sep, oktober|okt, november|nov, dezember|dez`);
export const weekdays = phrases(`
    montag|mo, dienstag|di, mittwoch|mi, donnerstag|do, freitag|fr, samstag|sonnabend|sa, sonntag|so`);
export const nearDays = phrases(`heute morgen|heute, morgen, übermorgen`);
export const beforeDay = phrases(`am, bis, zum`);
export const following = phrases(`nächste*, kommende*`);
export const until = phrases(`bis, bis zum, und, und dem`);
export const beforeTime = phrases(`um`);
export const afterTime = phrases(`uhr`);
export const notDays = phrases(`{guten|am} morgen`);
