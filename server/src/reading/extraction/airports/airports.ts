/** Airports by code and by name. */
import type { Stop } from '@pfmail/common/booking-facts';
import { fold } from '../languages/words';
import { countryCalled } from './countries';
import { AIRPORTS } from './tables';
import { allTowns, kilometresBetween, type Spot, townsIn } from './towns';

export interface Airport extends Spot {
    code: string;
    isLarge: boolean;
}

const GENERIC_WORDS =
    /\b(?:international|intl|regional|airport|apt|flughafen|aeroport|aeroporto|aeropuerto|luchthaven|lotnisko)\b/g;
const WRITTEN_CODE = /^[A-Z]{3}$|(?<=\()[A-Z]{3}(?=\))|(?<=\p{Ll},? )[A-Z]{3}$/u;
/** How far from a town an airport may be and still be sold under its name, and how near to be plainly its own. */
const SERVED_KM = 110;
const OWN_KM = 25;
const CITY_POPULATION = 500_000;

export function airportOfCode(code: string | undefined): Airport | undefined {
    if (!code || !Object.hasOwn(AIRPORTS, code)) return undefined;
    const [name, zone, country, latitude, longitude, isLarge] = AIRPORTS[code] as (typeof AIRPORTS)[string];
    return { code, name, zone, country, latitude, longitude, isLarge };
}

let large: Airport[] | undefined;

export function largeAirports(): Airport[] {
    return (large ??= Object.keys(AIRPORTS)
        .filter((code) => AIRPORTS[code]?.at(-1))
        .flatMap((code) => airportOfCode(code) ?? []));
}

function wordsOf(name: string): string[] {
    const words = fold(name)
        .replace(GENERIC_WORDS, '')
        .replaceAll("'", '')
        .match(/[a-zß]{3,}/g);
    return [...new Set(words)];
}

let byWord: Map<string, Airport[]> | undefined;

function largeAirportsCalled(words: string[]): Airport[] {
    if (!byWord) {
        byWord = new Map();
        for (const airport of largeAirports()) {
            for (const word of wordsOf(airport.name)) byWord.set(word, [...(byWord.get(word) ?? []), airport]);
        }
    }
    const [first = [], ...others] = words.map((word) => byWord?.get(word) ?? []);
    return first.filter((airport) => others.every((list) => list.includes(airport)));
}

const serves = (airport: Airport, towns: Spot[]): boolean =>
    towns.some((town) => kilometresBetween(airport, town) <= SERVED_KM);
const onlyOne = (airports: Airport[]): Airport | undefined => (airports.length === 1 ? airports[0] : undefined);

/** "Tokyo (Haneda)": a town, and words that only one of the airports around it has. */
function airportByTown(name: string): Airport | undefined {
    const [town] = townsIn(name);
    const rest = town ? wordsOf(name.replace(town.written, '')) : [];
    return town && onlyOne(largeAirportsCalled(rest).filter((airport) => serves(airport, town.namesakes)));
}

/** The one large airport that a name such as "London Heathrow" or "Schiphol" can mean. */
export function airportOfName(written: string): Airport | undefined {
    const name = written.replace(/, ([^,]+)$/, (part, last: string) => (countryCalled(last) ? '' : part));
    const words = wordsOf(name);
    const called = largeAirportsCalled(words);
    const inFull = called.filter((each) => wordsOf(each.name).length === words.length);
    // "Brussels Airport" is one airport, although the city has two.
    const airport = (fold(name).search(GENERIC_WORDS) >= 0 ? onlyOne(inFull) : undefined) ?? onlyOne(called);
    if (!airport) return airportByTown(name);
    if (words.length > 1 || inFull.length > 0) return airport;
    // A town alone may have airports that are not named for it, and a first name alone is no airport.
    const isOwnName = townsIn(airport.name)[0]?.start === 0 && wordsOf(airport.name).length === 2;
    return isOwnName && townsIn(name).length === 0 ? airport : undefined;
}

/** The town that a text names, if the airport serves it. */
export function townServedIn(text: string, airport: Airport): string | undefined {
    return townsIn(text.replace(airport.code, '')).find(({ namesakes }) => serves(airport, namesakes))?.written;
}

/** The town in the airport's name. For one such as "Narita", that which the sender names, or a city right beside it. */
function townOf(airport: Airport, written: string): string | undefined {
    const isBeside = (town: Spot & { population: number }): boolean =>
        town.population >= CITY_POPULATION &&
        town.country === airport.country &&
        kilometresBetween(airport, town) <= OWN_KM;
    return townServedIn(airport.name, airport) ?? townServedIn(written, airport) ?? allTowns().find(isBeside)?.name;
}

/** An airport under its name in the table, when its code or its name tells which it is. `beside` may name its town. */
export function airportStop(name: string, code?: string, beside = ''): Stop {
    const airport = code ? airportOfCode(code) : (airportOfCode(WRITTEN_CODE.exec(name)?.[0]) ?? airportOfName(name));
    if (!airport) return { name, code };
    return { name: airport.name, code: airport.code, city: townOf(airport, `${name}, ${beside}`) };
}
