/** Where a stop or an address is, and so its time zone. What stays unsure is left out. */
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import { airportOfCode, largeAirports } from './airports';
import { countryCalled } from './countries';
import { allTowns, kilometresBetween, likeliestOf, type Spot, type Town, townsIn, wellKnownOf } from './towns';

type Ends = [from: Spot | undefined, to: Spot | undefined];

/** Two namesakes this near each other bear each other out as the ends of one train ride. */
const TRAIN_RIDE_KM = 1300;
const US_STATE = /\b([A-Z]{2}),? \d{5}(?:-\d{4})?\b/;
const BRITISH_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/;
/** The state is three hours behind the city. */
const STATE_OR_CAPITAL = /^Washington(?!,? D\.?C)/i;
const POSTCODE_BEFORE = /\d{3}(?: ?[A-Z]{2})? $/;

/** A station's or an airport's name starts with its town. */
function townsOfStop(stop: Stop | undefined): Town[] {
    const [town] = townsIn(stop?.name ?? '');
    return town?.start === 0 ? town.namesakes : [];
}

function endsOfTrain(from: Town[], to: Town[]): Ends {
    const beside = (towns: Town[], other: Town | undefined): Town | undefined => {
        const near = towns.filter((town) => other && kilometresBetween(town, other) <= TRAIN_RIDE_KM);
        const meant = likeliestOf(towns);
        return meant ? near.find((town) => town === meant) : likeliestOf(near);
    };
    if (from.length === 0 || to.length === 0) return [wellKnownOf(from), wellKnownOf(to)];
    const start = likeliestOf(from) ?? beside(from, likeliestOf(to));
    const end = beside(to, start);
    return end ? [start, end] : [undefined, undefined];
}

export function endsOf({ kind, from, to }: Pick<LegFacts, 'kind' | 'from' | 'to'>): Ends {
    if (kind === 'train') return endsOfTrain(townsOfStop(from), townsOfStop(to));
    return [from, to].map((stop) => airportOfCode(stop?.code) ?? wellKnownOf(townsOfStop(stop))) as Ends;
}

function onlyZoneOf(spots: Spot[]): string | undefined {
    const zones = new Set(spots.map((spot) => spot.zone));
    return zones.size === 1 ? [...zones][0] : undefined;
}

/** Markup gives the country apart, as a name or a two-letter code. In text, such a code may as well be a state. */
export function zoneOfAddress(address: string, countryOrCode = ''): string | undefined {
    const parts = address.split(/, | [-·|] /);
    // The first part is the street, which may be named for any town.
    const place = parts.length > 1 ? parts.slice(1).join(', ') : address;
    const state = US_STATE.exec(place)?.[1];
    const inState = state ? allTowns().filter((town) => town.state === state) : [];
    const lastWords = address.split(/, | [-·|] |\d+/).findLast((part) => part.trim()) ?? '';
    const country =
        (/^[A-Z]{2}$/.test(countryOrCode) ? countryOrCode : countryCalled(countryOrCode || lastWords)) ??
        (BRITISH_POSTCODE.test(address) ? 'GB' : undefined);
    const named = townsIn(place).filter(({ start }) => !STATE_OR_CAPITAL.test(place.slice(start)));
    const namesakes = named.flatMap((town) => town.namesakes);

    if (inState.length > 0 && (country ?? 'US') === 'US')
        return onlyZoneOf(inState) ?? onlyZoneOf(namesakes.filter((town) => town.state === state));
    if (country) {
        const isInCountry = (spot: Spot): boolean => spot.country === country;
        return onlyZoneOf(largeAirports().filter(isInCountry)) ?? onlyZoneOf(namesakes.filter(isInCountry));
    }
    const towns = named.flatMap(({ start, namesakes, written }) => {
        const isWholePart = /^(?:$|,| \d)/.test(place.slice(start + written.length));
        const followsPostcode = POSTCODE_BEFORE.test(place.slice(0, start));
        if (isWholePart && followsPostcode) return likeliestOf(namesakes) ?? [];
        // "Paris, Texas" is not the well-known one.
        return parts.at(-1) === written ? (wellKnownOf(namesakes) ?? []) : [];
    });
    return onlyZoneOf(towns);
}
