import { phrases } from '../words';

export const links = phrases(`
    es, era, de, del, el, la, al, a, asciende a, antes, hasta, para, entre, día, próximo, será, su, tu, pedido,
    paquete, envío, factura, a partir, n°, nº, número, iva incluido, con iva, en, prevista, estimada, está,
    siguiente`);
export const conditions = phrases(`si, cuando, en cuanto, una vez, en caso, tan pronto`);
export const negations = phrases(`no, ningún, ninguna, sin, rechazado, fallido`);
export const choices = phrases(`o, o el`);
export const futures = phrases(`será, serán, ser`);
export const pasts = phrases(`{ha|han} sido, fue, fueron`);
export const inclusions = phrases(`incluido, incluye, iva incluido, con iva`);
export const possessives = phrases(`tu, tus, su, sus`);
export const addresses = phrases(`usted, te, le, por favor, hola, estimad*`);
export const enclosures = phrases(`adjunt*`);
export const personal = phrases(`yo, te he, te mandé`);
export const pitches = phrases(`{has|ha} {ganado|sido seleccionad*}, querido amigo, lotería`);
export const pronouns = phrases(`que, esta, este, cuya, cuyo, con`);
export const conjunctions = phrases(`y, pero`);
