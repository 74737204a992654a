import fc from 'fast-check';
import { keepUnchanged } from '@/stores/keepUnchanged';

test('only what differs is new, and a new order counts as a difference', () => {
    const last = { rows: { a: { labels: ['x'] }, b: { labels: [] } }, ids: ['a', 'b'] };
    expect(keepUnchanged(last, JSON.parse(JSON.stringify(last)))).toBe(last);

    const next = keepUnchanged(last, { rows: { b: { labels: ['y'] }, a: { labels: ['x'] } }, ids: ['a', 'b'] });
    expect(next.ids).toBe(last.ids);
    expect(next.rows.a).toBe(last.rows.a);
    expect(Object.keys(keepUnchanged({ a: 1, b: 2 }, { b: 2, a: 1 }))).toEqual(['b', 'a']);
});

test('the result always reads as the new value', () => {
    fc.assert(
        fc.property(fc.jsonValue(), fc.jsonValue(), (last, next) => {
            expect(JSON.stringify(keepUnchanged(last, next))).toBe(JSON.stringify(next));
        }),
    );
});
