import { phrases } from '../words';

export const months = phrases(`
    enero|ene, febrero|feb, marzo|mar, abril|abr, mayo|may, junio|jun, julio|jul, agosto|ago,
    septiembre|setiembre|sept|sep, octubre|oct, noviembre|nov, diciembre|dic`);
export const weekdays = phrases(`
    lunes|lun, martes|mar, miércoles|mié, jueves|jue, viernes|vie, sábado|sáb, domingo|dom`);
export const nearDays = phrases(`hoy, mañana, pasado mañana`);
export const beforeDay = phrases(`el, día, vence`);
export const following = phrases(`próximo`);
export const until = phrases(`al, a, y, y el, y las, a las, hasta, hasta el`);
export const beforeTime = phrases(`las`);
export const afterTime = phrases(`horas, hs`);
export const notDays = phrases(`la mañana, viernes santo`);
