import { phrases } from '../words';

export const links = phrases(`
    ist, war, beträgt, lautet, von, in höhe von, über, am, bis, zum, zur, spätestens, der, den, dem, die, das, ab,
    zwischen, vom, voraussichtlich, für, ihre, ihrer, ihr, deine, dein, sendung, paket, bestellung, rechnung, jetzt,
    nun, ca, nr, nummer, {inkl|inklusive|mit} {mwst|ust}, inkl. {mwst|ust}, brutto, in, ohne abzug, netto, erfolgt,
    diese, dieser, datum, frühestens, etwa, sind`);
export const conditions = phrases(`
    wenn, falls, sofern, sobald, ob, nachdem, sollten sie, solltest du,
    sollte {der|die|das|es|sich|ihr|ihre|dein|deine}, bis {sie|die|der|alle},
    {haben sie|hast du} {die|den|bereits|inzwischen|schon}`);
export const negations = phrases(`nicht, kein*, leider, fehlgeschlagen`);
export const choices = phrases(`oder, oder am`);
export const futures = phrases(`wird, werden, kann, muss`);
export const pasts = phrases(`wurde, wurden, haben wir, wir haben, ist`);
export const inclusions = phrases(`inkl, inklusive, einschließlich, einschl, enthält`);
export const possessives = phrases(`ihr, ihre, ihren, ihrer, ihrem, dein, deine, deinen, deiner, deinem`);
export const addresses = phrases(`sie, ihnen, du, dir, bitte, hallo, geehrte*, wir, liebe*, guten tag`);
export const enclosures = phrases(`anbei, anhang, beigefügt*, angehängt*, anlage`);
export const personal = phrases(`ich`);
export const pitches = phrases(`sie haben gewonnen, sie wurden ausgewählt, lieber freund, lotterie, ohne schufa`);
export const pronouns = phrases(`sie, er, es, wird, werden, bereits, welche*`);
export const conjunctions = phrases(`und, aber`);
