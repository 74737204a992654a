import { phrases } from '../words';

export const months = phrases(`
    janvier|janv, février|févr|fév, mars, avril|avr, mai, juin, juillet|juil, août, septembre|sept, octobre|oct,
    novembre|nov, décembre|déc`);
export const weekdays = phrases(`
    lundi|lun, mardi|mar, mercredi|mer, jeudi|jeu, vendredi|ven, samedi|sam, dimanche|dim`);
export const nearDays = phrases(`aujourd'hui|ce soir|ce jour, demain, après-demain`);
export const beforeDay = phrases(`le, au`);
export const following = phrases(`prochain`);
export const until = phrases(`au, à, et, et le, jusqu'au`);
export const beforeTime = phrases(`vers`);
export const afterTime = phrases(`heures`);
export const notDays = phrases(`vendredi saint`);
