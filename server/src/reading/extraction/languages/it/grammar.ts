import { phrases } from '../words';

export const links = phrases(`
    è, era, di, del, della, il, la, al, a, pari a, ammonta a, entro, per, tra, fra, giorno, in data, sarà, tuo, tua,
    suo, sua, ordine, pacco, spedizione, fattura, bolletta, n, nr, n°, numero, iva {inclusa|compresa}, prevista,
    stimata, e non oltre, l', seguente, fissata`);
export const conditions = phrases(`se, qualora, quando, appena, nel caso, in caso, una volta`);
export const negations = phrases(`non, nessun*, mancato, rifiutato, fallito`);
export const choices = phrases(`o, oppure`);
export const futures = phrases(`sarà, verrà, essere`);
export const pasts = phrases(`è {stato|stata}, sono {stati|state}`);
export const inclusions = phrases(`comprensivo, iva {inclusa|compresa}, inclusa, compresa, comprende, include`);
export const possessives = phrases(`tuo, tua, tuoi, tue, suo, sua, vostro, vostra`);
export const addresses = phrases(`ti, lei, gentile, ciao, preghiamo`);
export const enclosures = phrases(`allegat*, allego`);
export const personal = phrases(`io, ti ho`);
export const pitches = phrases(`hai vinto, sei {stato|stata} selezionat*, caro amico, lotteria`);
export const pronouns = phrases(`che, questa, essa, con, cui`);
export const conjunctions = phrases(`e, ma`);
