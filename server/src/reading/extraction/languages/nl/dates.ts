import { phrases } from '../words';

export const months = phrases(`
    januari|jan, februari|feb, maart|mrt, april|apr, mei, juni|jun, juli|jul, augustus|aug, september|sept|sep,
    oktober|okt, november|nov, december|dec`);
export const weekdays = phrases(`
    maandag|ma, dinsdag|di, woensdag|wo, donderdag|do, vrijdag|vr, zaterdag|za, zondag|zo`);
export const nearDays = phrases(`
    vandaag|vanavond|vanmiddag|vanochtend, morgen|morgenochtend|morgenmiddag|morgenavond, overmorgen`);
export const beforeDay = phrases(`op, voor`);
export const following = phrases(`volgende, komende`);
export const until = phrases(`tot, tot en met, t/m, en`);
export const beforeTime = phrases(`om`);
export const afterTime = phrases(`uur`);
export const notDays = phrases(`goede {vrijdag|morgen}`);
