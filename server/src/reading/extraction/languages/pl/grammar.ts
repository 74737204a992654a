import { phrases } from '../words';

export const links = phrases(`
    to, jest, wynosi, na, do, w, we, dnia, dniu, dzień, od, między, upływa, mija, nr, numer, twojej, twojego,
    przesyłki, paczki, zamówienia, faktury, brutto, z vat, najpóźniej, wysokości, już, około`);
export const conditions = phrases(`jeśli, jeżeli, gdy, kiedy, o ile, w przypadku, w razie, jak tylko`);
export const negations = phrases(`nie, brak*, nieudan*, odrzucon*`);
export const choices = phrases(`lub, albo`);
export const futures = phrases(`zostanie, będzie, być`);
export const pasts = phrases(`została, zostało, został`);
export const inclusions = phrases(`z vat, wraz z, w tym, zawiera`);
export const possessives = phrases(`twój, twoja, twoje, twoją, twojej, twojego, państwa`);
export const addresses = phrases(`prosimy, ci, ciebie, dzień dobry, szanown*, cześć`);
export const enclosures = phrases(`załącz*`);
export const personal = phrases(`wysłałem, wysłałam`);
export const pitches = phrases(`wygrałeś, wygrałaś, zostałeś wybrany, drogi przyjacielu`);
export const pronouns = phrases(`któr*, a, jej, jego, z, upływa, mija`);
export const conjunctions = phrases(`i, ale`);
