/** Towns by name, and where they lie. */
import { TOWN_NAMES } from '../languages/town-names';
import { fold } from '../languages/words';
import { TOWNS } from './tables';

/** An airport or a town. */
export interface Spot {
    name: string;
    zone: string;
    country: string;
    latitude: number;
    longitude: number;
}

export interface Town extends Spot {
    population: number;
    /** In the United States. */
    state: string;
}

/** A name in a text, and the towns that it may mean, largest first. */
export interface NamedTown {
    written: string;
    start: number;
    namesakes: Town[];
}

const EARTH_RADIUS_KM = 6371;
const MAX_NAME_WORDS = 4;
/** A town this many times the size of its namesakes is the one that people mean. */
const DOMINANCE = 8;
/** Smaller towns have namesakes that the table lacks. */
const WELL_KNOWN_POPULATION = 400_000;
const WORD = /[a-zß]+/g;

const keyOf = (name: string): string => fold(name).match(WORD)?.join(' ') ?? '';

let index: { all: Town[]; byName: Map<string, Town[]> } | undefined;

function townIndex(): NonNullable<typeof index> {
    if (index) return index;
    const all = TOWNS.map(([name, zone, country, latitude, longitude, population, state]) => {
        return { name, zone, country, latitude, longitude, population, state };
    }).sort((a, b) => b.population - a.population);
    const byName = new Map<string, Town[]>();
    const add = (key: string, town: Town): unknown => byName.set(key, [...(byName.get(key) ?? []), town]);
    for (const town of all) add(keyOf(town.name), town);
    for (const [usual = '', ...others] of TOWN_NAMES.map((names) => names.split('|').map(keyOf))) {
        const [town] = byName.get(usual) ?? [];
        for (const other of town ? others : []) add(other, town as Town);
    }
    for (const namesakes of byName.values()) namesakes.sort((a, b) => b.population - a.population);
    return (index = { all, byName });
}

export const allTowns = (): Town[] => townIndex().all;

export function townsCalled(name: string): Town[] {
    return townIndex().byName.get(keyOf(name)) ?? [];
}

/** The towns that a short text names, in order. The longest name wins: "New York" is not "York". */
export function townsIn(text: string): NamedTown[] {
    const words = [...fold(text).matchAll(WORD)];
    const found: NamedTown[] = [];
    for (let first = 0; first < words.length; first++) {
        for (let count = Math.min(MAX_NAME_WORDS, words.length - first); count > 0; count--) {
            const run = words.slice(first, first + count);
            const namesakes = townIndex().byName.get(run.map(([word]) => word).join(' '));
            if (!namesakes) continue;
            const [start = 0, last] = [run[0]?.index, run.at(-1) as RegExpExecArray];
            found.push({ written: text.slice(start, last.index + last[0].length), start, namesakes });
            first += count - 1;
            break;
        }
    }
    return found;
}

/** The one that is meant, when no namesake in another zone comes near its size. */
export function likeliestOf([largest, ...others]: Town[]): Town | undefined {
    const hasRival = others.some(
        (town) => town.zone !== largest?.zone && town.population * DOMINANCE > (largest?.population ?? 0),
    );
    return hasRival ? undefined : largest;
}

/** The same, where nothing else bears the name out. */
export function wellKnownOf(namesakes: Town[]): Town | undefined {
    const town = likeliestOf(namesakes);
    return town && town.population >= WELL_KNOWN_POPULATION ? town : undefined;
}

export function kilometresBetween(one: Spot, other: Spot): number {
    const [a, b, across] = [one.latitude, other.latitude, one.longitude - other.longitude].map(
        (degrees) => (degrees * Math.PI) / 180,
    ) as [number, number, number];
    const cosine = Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(across);
    return EARTH_RADIUS_KM * Math.acos(Math.min(1, cosine));
}
