import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { formatsOf } from '@/reading/extraction/text/tracking-formats';

const COURIERS = new URL('../../../../shared/tracking-numbers/couriers/', import.meta.url);

interface Courier {
    name: string;
    tracking_numbers: { test_numbers: { valid: string[] } }[];
}

describe('tracking number formats', () => {
    it.each([
        ['1Z999AA10123456784', '1Z999AA10123456785'],
        ['AB123456785GB', 'AB123456784GB'],
        ['00340123456789012340', '00340123456789012341'],
    ])('know %s from %s by the check digit', (valid, mistyped) => {
        expect(formatsOf(valid).some((format) => format.isDistinctive)).toBe(true);
        expect(formatsOf(mistyped).some((format) => format.isDistinctive)).toBe(false);
    });

    it.skipIf(!existsSync(COURIERS))("accept every published example of a valid number, as its carrier's", () => {
        const couriers = readdirSync(COURIERS).map((file): Courier =>
            JSON.parse(readFileSync(new URL(file, COURIERS), 'utf8')),
        );
        const unknown = couriers.flatMap(({ name, tracking_numbers }) => {
            const isItsOwn = ({ carrier = 'S10' }: { carrier?: string }): boolean =>
                name.startsWith(carrier.replace('USPS', 'United States Postal'));
            const numbers = tracking_numbers.flatMap((format) => format.test_numbers.valid);
            return numbers.filter((number) => !formatsOf(number.replace(/\s/g, '')).some(isItsOwn));
        });
        expect(couriers.length).toBeGreaterThan(10);
        expect(unknown).toEqual([]);
    });
});
