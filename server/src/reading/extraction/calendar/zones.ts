/** Turns a TZID, with or without its VTIMEZONE, into a clock. */
import { DAY_MS, instantOf, MINUTE_MS, momentAt } from '@pfmail/common/time';
import { childrenOf, propertiesOf, propertyOf, textOf, type Component } from './content-lines';
import { readDateValue, readOffset } from './date-values';
import { readRule, repeats, type Budget } from './recurrence';
import { ianaZoneIn, likelyZoneOf } from './zone-names';

export interface Zone {
    /** Minutes east of UTC at a wall clock. */
    offsetAt(wall: number): number;
    /** An IANA zone that shows the same clock then, so a time and its label never disagree. */
    nameAt(wall: number): string | undefined;
}

interface Onset {
    wall: number;
    offset: number;
}

const OFFSET_IN_NAME = /(?:^|UTC ?|GMT ?)([+-]\d\d?[:.]?(?:\d\d)?)/i;
const MAX_ZONES = 20;
const MAX_ID_LENGTH = 200;

function nameOfOffset(offset: number): string | undefined {
    const hours = offset / 60;
    if (!Number.isInteger(hours) || hours < -12 || hours > 14) return undefined;
    // The Etc zones have their sign the other way round.
    return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

export function fixedZone(offset: number): Zone {
    return { offsetAt: () => offset, nameAt: () => nameOfOffset(offset) };
}

function namedZone(name: string): Zone {
    return {
        offsetAt(wall) {
            const wallClock = instantOf(wall).slice(0, 16);
            return (Date.parse(`${wallClock}Z`) - momentAt(wallClock, name).getTime()) / MINUTE_MS;
        },
        nameAt: () => name,
    };
}

/** When a STANDARD or DAYLIGHT part began to apply, around one year (RFC 5545 §3.6.5). */
function onsetsOf(observance: Component, year: number, budget: Budget): Onset[] {
    const offset = readOffset(propertyOf(observance, 'TZOFFSETTO')?.value ?? '');
    if (offset === undefined) return [];
    const first = readDateValue(propertyOf(observance, 'DTSTART')?.value ?? '')?.wall ?? 0;
    const listed = propertiesOf(observance, 'RDATE').flatMap(({ value }) => value.split(','));
    const rule = readRule(propertyOf(observance, 'RRULE')?.value ?? '');
    const to = Math.min(Date.UTC(year + 1, 0), (rule?.until?.wall ?? Infinity) + DAY_MS);
    const repeated = rule ? repeats(rule, first, to - 2 * 366 * DAY_MS, to, budget) : [];
    budget.days -= listed.length + 1;
    const walls = [first, ...listed.flatMap((value) => readDateValue(value)?.wall ?? []), ...repeated];
    return walls.map((wall) => ({ wall, offset }));
}

function definedZone(definition: Component, likelyName: string | undefined, budget: Budget): Zone | undefined {
    const observances = childrenOf(definition, 'STANDARD', 'DAYLIGHT');
    if (!observances.some((observance) => propertyOf(observance, 'TZOFFSETTO'))) return undefined;
    const likely = likelyName ? namedZone(likelyName) : undefined;
    const onsetsByYear = new Map<number, Onset[]>();

    function offsetAt(wall: number): number {
        const year = new Date(wall).getUTCFullYear();
        if (!onsetsByYear.has(year) && budget.days > 0) {
            const onsets = observances.flatMap((observance) => onsetsOf(observance, year, budget));
            // With equal onsets, as Exchange writes for a zone without summer time, the first part wins.
            onsetsByYear.set(
                year,
                onsets.sort((a, b) => b.wall - a.wall),
            );
        }
        const onsets = onsetsByYear.get(year) ?? [];
        return (
            onsets.find((onset) => onset.wall <= wall)?.offset ?? likely?.offsetAt(wall) ?? onsets.at(-1)?.offset ?? 0
        );
    }

    return {
        offsetAt,
        nameAt: (wall) => (likely?.offsetAt(wall) === offsetAt(wall) ? likelyName : nameOfOffset(offsetAt(wall))),
    };
}

/** Finds the zones of one calendar by TZID. An IANA name is believed first, then the VTIMEZONE, then a guess. */
export function zoneFinder(calendar: Component, budget: Budget): (id: string) => Zone | undefined {
    const definitions = childrenOf(calendar, 'VTIMEZONE');
    const keyOf = (id = ''): string => id.replace(/["\\]/g, '').trim().slice(0, MAX_ID_LENGTH);
    const zones = new Map<string, Zone | undefined>();

    function resolve(id: string): Zone | undefined {
        const ianaName = ianaZoneIn(id);
        if (ianaName) return namedZone(ianaName);
        const likelyName = likelyZoneOf(id);
        const offset = readOffset(OFFSET_IN_NAME.exec(id)?.[1]?.replace('.', ':') ?? '');
        const guess = likelyName ? namedZone(likelyName) : offset === undefined ? undefined : fixedZone(offset);
        const definition =
            definitions.find((zone) => keyOf(textOf(zone, 'TZID')).toLowerCase() === id.toLowerCase()) ??
            (!guess && definitions.length === 1 ? definitions[0] : undefined);
        return (definition && definedZone(definition, likelyName, budget)) ?? guess;
    }

    return (id) => {
        const key = keyOf(id);
        if (key && !zones.has(key) && zones.size < MAX_ZONES) zones.set(key, resolve(key));
        return zones.get(key);
    };
}
