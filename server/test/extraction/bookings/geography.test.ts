import { expect, test } from 'vitest';
import { airportStop } from '@/reading/extraction/airports/airports';
import { endsOf, zoneOfAddress } from '@/reading/extraction/airports/zones';
import { findingsIn } from '../messages';

test.each([
    ['Calle Larios 4, 29005 Málaga, Spain', 'Europe/Madrid'],
    ['Calle Mayor 4, 35002 Las Palmas, Spain', 'Atlantic/Canary'],
    ['Via Lago 3, Menaggio, Italia', 'Europe/Rome'],
    ['Gartenweg 12, 80331 München', 'Europe/Berlin'],
    ['4 The Quay, Whitby, YO21 1DN', 'Europe/London'],
    ['48 Wharf Street, Portland, ME 04101', 'America/New_York'],
    ['12 Oxford Street, Lisbon', 'Europe/Lisbon'],
    ['Calle Mayor 4, Villanueva, Spain', undefined],
    ['12 Main Street, Paris, Texas', undefined],
    ['12 London Road', undefined],
])('the zone of %s is %s', (address, zone) => {
    expect(zoneOfAddress(address)).toBe(zone);
});

test.each([
    ['London St Pancras', 'Paris Gare du Nord', ['Europe/London', 'Europe/Paris']],
    ['Wien Hbf', 'Köln Hbf', ['Europe/Vienna', 'Europe/Berlin']],
    ['Madrid Chamartín', 'Valencia Joaquín Sorolla', ['Europe/Madrid', 'Europe/Madrid']],
    ['Milano Centrale', 'Varenna', ['Europe/Rome', undefined]],
    ['London Kings Cross', 'Newark North Gate', [undefined, undefined]],
])('the zones of a train from %s to %s', (from, to, zones) => {
    const ends = endsOf({ kind: 'train', from: { name: from }, to: { name: to } });
    expect(ends.map((end) => end?.zone)).toEqual(zones);
});

test.each([
    ['Tokyo (Haneda)', { code: 'HND', city: 'Tokyo' }],
    ['BOS', { code: 'BOS', city: 'Boston' }],
    ['Milan (BGY)', { code: 'BGY', city: 'Milan' }],
    ['London Heathrow', { code: 'LHR', name: 'London Heathrow', city: 'London' }],
    ['LIS', { code: 'LIS', city: 'Lisbon' }],
    ['ATL', { code: 'ATL', city: 'Atlanta' }],
    ['Boston', { code: undefined }],
    ['London', { code: undefined }],
])('the airport written as %s', (name, stop) => {
    expect(airportStop(name)).toMatchObject(stop);
});

test('a stay read from text has the zone of its address', async () => {
    const body =
        'Booking number: 88120\nQuay Hotel\n4 Quay Street, Galway, Ireland\nCheck-in: 9 April\nCheck-out: 11 April';
    const { bookings } = await findingsIn({ subject: 'Your stay is confirmed', body });
    expect(bookings).toMatchObject([{ startZone: 'Europe/Dublin', endZone: 'Europe/Dublin' }]);
});

test('the state of Washington is not the capital', () => {
    expect(zoneOfAddress('12 Pine Avenue Forks, Washington 98331 USA')).toBeUndefined();
});
