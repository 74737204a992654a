import { phrases } from '../words';

export const months = phrases(`
    janeiro|jan, fevereiro|fev, março|mar, abril|abr, maio|mai, junho|jun, julho|jul, agosto|ago, setembro|set,
    outubro|out, novembro|nov, dezembro|dez`);
export const weekdays = phrases(`
    segunda-feira|seg, terça-feira|ter, quarta-feira|qua, quinta-feira|qui, sexta-feira|sex, sábado|sáb, domingo|dom`);
export const nearDays = phrases(`hoje, amanhã, depois de amanhã`);
export const beforeDay = phrases(`dia, em, até, vencimento`);
export const following = phrases(`próxim*`);
export const until = phrases(`a, até, e, às, e as`);
export const beforeTime = phrases(`pelas`);
export const afterTime = phrases(`horas, hs`);
export const notDays = phrases(`sexta-feira santa, segunda via`);
