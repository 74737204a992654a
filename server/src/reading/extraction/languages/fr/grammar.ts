import { phrases } from '../words';

export const links = phrases(`
    est, était, de, d', du, le, la, au, à, s'élève à, avant, pour, entre, à partir, sera, prévue, prévu, fixée,
    votre, vos, colis, commande, facture, ttc, en, n°, no, numéro, au plus tard, d'ici, désormais, suivant, date,
    estimée, vers, environ`);
export const conditions = phrases(`
    si, s'il, dès que, lorsque, quand, une fois, au cas où, dans le cas, en cas, sauf si`);
export const negations = phrases(`pas, aucun*, jamais, échec, échoué, refusé, impossible`);
export const choices = phrases(`ou, ou le`);
export const futures = phrases(`sera, seront, être`);
export const pasts = phrases(`{a|ont} {bien|} été`);
export const inclusions = phrases(`incluant, y compris, comprend, inclut`);
export const possessives = phrases(`votre, vos, ton, ta, tes`);
export const addresses = phrases(`vous, tu, veuillez, merci, bonjour, madame, monsieur`);
export const enclosures = phrases(`ci-joint*, pièce jointe`);
export const personal = phrases(`je, j'ai`);
export const pitches = phrases(`vous avez {gagné|été sélectionné*|été tiré au sort}, cher ami, loterie`);
export const pronouns = phrases(`il, elle, ils, elles, celle-ci, celui-ci, qui, son, sa, dont, avec, une, l', arriv*`);
export const conjunctions = phrases(`et, mais`);
