/**
 * The part of airport-data-js that we use. The data is by Aashish Vivekanand, under CC BY 4.0, and is cut down here.
 * The build runs this module and bundles its result, so the server never loads the package.
 */
import airportData from 'airport-data-js';
import { isTimeZone } from '@pfmail/common/time';

type AirportRow = [code: string, name: string, zone: string, country: string, isLarge: boolean];

const knownZones = new Set(Intl.supportedValuesOf('timeZone'));

/** The data has a few misspelt zones, and newer names that the list above has under their old spelling. */
function isKnownZone(zone: string): boolean {
    if (!knownZones.has(zone) && isTimeZone(zone)) knownZones.add(zone);
    return knownZones.has(zone);
}

export const AIRPORT_ROWS: AirportRow[] = (await airportData.findAirports({}))
    .filter(({ iata, time }) => /^[A-Z]{3}$/.test(iata) && isKnownZone(time))
    .filter(({ type, scheduled_service }) => type === 'large_airport' || scheduled_service === 'TRUE')
    .map(({ iata, airport, time, country_code, type }) => [
        iata,
        airport,
        time,
        country_code,
        type === 'large_airport',
    ]);
