/**
 * The parts of two data packages that we use. The airports are from airport-data-js, by Aashish Vivekanand, under
 * CC BY 4.0, and the towns from city-timezones, under the MIT licence. The build runs this module and bundles its
 * result, so the server never loads either package.
 */
import airportData from 'airport-data-js';
import cityData from 'city-timezones';
import { isTimeZone } from '@pfmail/common/time';

type SpotRow = [name: string, zone: string, country: string, latitude: number, longitude: number];
type AirportRow = [...SpotRow, isLarge: boolean];
type TownRow = [...SpotRow, population: number, state: string];

const MIN_POPULATION = 20_000;

const knownZones = new Set(Intl.supportedValuesOf('timeZone'));

/** The data has a few misspelt zones, and newer names that the list above has under their old spelling. */
function isKnownZone(zone: string | undefined): boolean {
    if (zone && !knownZones.has(zone) && isTimeZone(zone)) knownZones.add(zone);
    return knownZones.has(zone ?? '');
}

const rounded = (degrees: number | string): number => Number(Number(degrees).toFixed(1));

export const AIRPORTS: Record<string, AirportRow> = Object.fromEntries(
    (await airportData.findAirports({}))
        .filter(({ iata, time }) => /^[A-Z]{3}$/.test(iata) && isKnownZone(time))
        .filter(({ type, scheduled_service }) => type === 'large_airport' || scheduled_service === 'TRUE')
        // Where two share a code, the later entry stands.
        .sort((a, b) => Number(a.type === 'large_airport') - Number(b.type === 'large_airport'))
        .map(({ iata, airport, time, country_code, latitude, longitude, type }): [string, AirportRow] => [
            iata,
            [
                airport.replace(/ (?:International )?Airport\b/, ''),
                time,
                country_code,
                rounded(latitude),
                rounded(longitude),
                type === 'large_airport',
            ],
        ]),
);

export const TOWNS: TownRow[] = cityData.cityMapping
    .filter(({ pop, timezone, iso2 }) => pop >= MIN_POPULATION && isKnownZone(timezone) && /^[A-Z]{2}$/.test(iso2))
    .map(({ city, timezone, iso2, lat, lng, pop, state_ansi }) => [
        city,
        timezone,
        iso2,
        rounded(lat),
        rounded(lng),
        Math.round(pop),
        state_ansi ?? '',
    ]);
