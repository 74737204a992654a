import { phrases } from '../words';

export const links = phrases(`
    is, was, bedraagt, van, op, voor, vóór, uiterlijk, rond, omstreeks, of, de, het, tussen, je, jouw, uw, pakket,
    bestelling, zending, factuur, nr, nummer, {incl|inclusief} btw, incl. btw, in, naar verwachting, waarschijnlijk,
    nu, deze maand, per`);
export const conditions = phrases(`als, indien, zodra, wanneer, mocht, tenzij, heeft u al, heb je al, hebt u al`);
export const negations = phrases(`niet, geen, mislukt, helaas`);
export const choices = phrases(`of`);
export const futures = phrases(`wordt, worden, kan, moet`);
export const pasts = phrases(`is, zijn, werd, hebben`);
export const inclusions = phrases(`incl, inclusief, bevat`);
export const possessives = phrases(`je, jouw, uw`);
export const addresses = phrases(`u, jij, graag, beste, geachte, gelieve`);
export const enclosures = phrases(`bijlage, bijgevoegd*, bijgaand*, hierbij`);
export const personal = phrases(`ik`);
export const pitches = phrases(`{u heeft|je hebt} gewonnen, {u|je} bent geselecteerd, beste vriend`);
export const pronouns = phrases(`die, deze, dit, hij, met, als`);
export const conjunctions = phrases(`en, maar`);
