/** The IANA zone behind the names that calendar programs put in TZID. */
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { isTimeZone } from '@pfmail/common/time';

const squeezed = (name: string): string => name.toLowerCase().replace(/[^a-z\d+-]/g, '');

const WINDOWS_ZONES = new Map<string, string>(
    WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map((zone) => [
        squeezed(zone.windowsName),
        zone.iana[0],
    ]),
);

/** Only abbreviations with one common meaning. People write EST all year, so each stands for the place. */
const ABBREVIATIONS = new Map(
    Object.entries({
        'America/New_York': 'EST EDT ET',
        'America/Chicago': 'CST CDT CT',
        'America/Denver': 'MST MDT MT',
        'America/Los_Angeles': 'PST PDT PT',
        'Europe/London': 'BST',
        'Europe/Berlin': 'CET CEST MEZ MESZ',
        'Europe/Athens': 'EET EEST',
        'Asia/Tokyo': 'JST',
        'Australia/Sydney': 'AEST AEDT',
        UTC: 'UTC GMT Z',
    }).flatMap(([zone, names]) => names.split(' ').map((name) => [name, zone])),
);

const CITIES = new Map(
    Intl.supportedValuesOf('timeZone').map((zone) => [squeezed(zone.split('/').at(-1) ?? ''), zone]),
);

const OFFSET_PREFIX = /^\(?(?:UTC|GMT) ?(?:[+-][\d:.]+)?\)? ?/i;
const SEASON_SUFFIX = / ?(?:(?:standard|daylight|summer) )?time\b.*$/i;

/** In Intl's own spelling, so that a zone has one name however it was typed. */
function knownZone(name: string): string | undefined {
    return isTimeZone(name) ? new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone : undefined;
}

/** A TZID that is an IANA name, perhaps behind a vendor's path such as `/mozilla.org/20070129_1/`. */
export function ianaZoneIn(id: string): string | undefined {
    const parts = id.split('/');
    const endings = [3, 2].filter((length) => parts.length >= length).map((length) => parts.slice(-length).join('/'));
    return endings.map((name) => knownZone(name.replaceAll(' ', '_'))).find(Boolean);
}

/** The best guess for a Windows name, its shortened or displayed form, an abbreviation, or a list of cities. */
export function likelyZoneOf(id: string): string | undefined {
    const name = id.replace(/^tzone:\/\/Microsoft\//i, '');
    const place = name.replace(OFFSET_PREFIX, '');
    return (
        WINDOWS_ZONES.get(squeezed(name)) ??
        ABBREVIATIONS.get(name.toUpperCase()) ??
        WINDOWS_ZONES.get(squeezed(`${place.replace(SEASON_SUFFIX, '')} Standard Time`)) ??
        place
            .split(/[,/:]/)
            .map((city) => CITIES.get(squeezed(city)))
            .findLast(Boolean) ??
        (/^[A-Z]+\d?[A-Z]*$/i.test(name) ? knownZone(name) : undefined)
    );
}
