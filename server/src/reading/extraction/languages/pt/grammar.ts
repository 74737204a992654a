import { phrases } from '../words';

export const links = phrases(`
    é, era, de, do, da, o, a, em, no, na, até, para, entre, dia, será, seu, sua, pedido, encomenda, fatura,
    a partir, n°, nº, n.º, número, com iva, no valor de, prevista, estimada, está, próximo`);
export const conditions = phrases(`
    caso, se já, se você, se o, se a, se não, quando, assim que, logo que, após o pagamento`);
export const negations = phrases(`não, nenhum*, sem, recusado, falhou`);
export const choices = phrases(`ou`);
export const futures = phrases(`será, serão, ser`);
export const pasts = phrases(`foi, foram`);
export const inclusions = phrases(`incluindo, com iva, iva incluído, inclui`);
export const possessives = phrases(`seu, sua, seus, suas, teu, tua`);
export const addresses = phrases(`você, lhe, por favor, olá, prezad*, caro, cara`);
export const enclosures = phrases(`anexo, anexa*, está disponível`);
export const personal = phrases(`eu, enviei, mandei`);
export const pitches = phrases(`você {ganhou|foi selecionad*|foi sortead*}, caro amigo`);
export const pronouns = phrases(`que, ela, ele, esta, com, cujo`);
export const conjunctions = phrases(`e, mas`);
