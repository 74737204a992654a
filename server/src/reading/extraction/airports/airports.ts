/** Airports by code and by name. The table also tells the zones of cities and countries. */
import { LANGUAGES } from '../languages/language';
import { fold } from '../languages/words';
import { AIRPORT_ROWS } from './airport-rows';

export interface Airport {
    code: string;
    name: string;
    zone: string;
    country: string;
    isLarge: boolean;
}

interface NameIndex {
    byWord: Map<string, Airport[]>;
    zonesOfCities: Map<string, string>;
}

const GENERIC_WORDS =
    /\b(?:international|intl|regional|airport|apt|flughafen|aeroport|aeroporto|aeropuerto|luchthaven|lotnisko)\b/g;

const airports = new Map<string, Airport>();
for (const [code, fullName, zone, country, isLarge] of AIRPORT_ROWS) {
    const name = fullName.replace(/ (?:International )?Airport\b/, '');
    if (!airports.get(code)?.isLarge) airports.set(code, { code, name, zone, country, isLarge });
}

export function airportOfCode(code: string | undefined): Airport | undefined {
    return airports.get(code ?? '');
}

function wordsOf(name: string): string[] {
    return (
        fold(name)
            .replace(GENERIC_WORDS, '')
            .match(/[a-zß]{3,}/g) ?? []
    );
}

let nameIndex: NameIndex | undefined;

function indexNames(): NameIndex {
    const index: NameIndex = { byWord: new Map(), zonesOfCities: new Map() };
    for (const airport of airports.values()) {
        index.zonesOfCities.set(wordsOf(airport.zone.split('/').at(-1) ?? '').join(' '), airport.zone);
        if (!airport.isLarge) continue;
        for (const word of new Set(wordsOf(airport.name))) {
            index.byWord.set(word, [...(index.byWord.get(word) ?? []), airport]);
        }
    }
    return index;
}

function largeAirportsCalled(words: string[]): Airport[] {
    const { byWord } = (nameIndex ??= indexNames());
    const [first = [], ...others] = words.map((word) => byWord.get(word) ?? []);
    return first.filter((airport) => others.every((list) => list.includes(airport)));
}

/** The one large airport that a name such as "London Heathrow" or "Schiphol" can mean. */
export function airportOfName(name: string): Airport | undefined {
    const words = wordsOf(name);
    const called = largeAirportsCalled(words);
    // "Brussels Airport" is one airport, although the city has two.
    const inFull =
        fold(name).search(GENERIC_WORDS) >= 0
            ? called.filter((each) => wordsOf(each.name).length === words.length)
            : [];
    const [airport, rival] = inFull.length === 1 ? inFull : called;
    if (!airport || rival) return undefined;
    // One word must be the whole name, or follow a known city: a city alone may have airports not named for it.
    const [city, ...rest] = wordsOf(airport.name);
    const isOwnName = rest.length === 0 || (words[0] !== city && fold(airport.zone).endsWith(`/${city}`));
    return words.length > 1 || isOwnName ? airport : undefined;
}

function onlyZoneOf(candidates: Airport[]): string | undefined {
    const zones = new Set(candidates.map((airport) => airport.zone));
    return zones.size === 1 ? [...zones][0] : undefined;
}

/** The zone of a city that large airports or a zone are named for, when they agree. */
export function zoneOfCity(city: string, country?: string): string | undefined {
    const words = wordsOf(city);
    const namesakes = largeAirportsCalled(words).filter((airport) => airport.country === (country ?? airport.country));
    return onlyZoneOf(namesakes) ?? (country ? undefined : nameIndex?.zonesOfCities.get(words.join(' ')));
}

let countryCodes: Map<string, string> | undefined;

function indexCountries(): Map<string, string> {
    const codes = [...new Set([...airports.values()].map((airport) => airport.country))].filter((code) =>
        /^[A-Z]{2}$/.test(code),
    );
    const index = new Map([...codes.map((code) => [fold(code), code] as const), ['uk', 'GB'], ['usa', 'US']]);
    for (const language of LANGUAGES) {
        const names = new Intl.DisplayNames(language, { type: 'region' });
        for (const code of codes) index.set(fold(names.of(code) ?? code), code);
    }
    return index;
}

/** `country` is a two-letter code, or a name in one of our languages. */
export function zoneOfAddress(city: string, country: string): string | undefined {
    const code = (countryCodes ??= indexCountries()).get(fold(country));
    if (!code) return undefined;
    const inCountry = [...airports.values()].filter((airport) => airport.country === code && airport.isLarge);
    return onlyZoneOf(inCountry) ?? zoneOfCity(city, code);
}
