import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findAddressProblem } from '@pfmail/common/address-rules';
import { serverWithAnn, testServer } from '../support/fixtures';

const checkPath = (local: string, name = '') => `/addresses/check?${new URLSearchParams({ local, name })}`;

describe('the check', () => {
    it('tells free from taken, yours and not allowed', async () => {
        const { server, ann } = await serverWithAnn();
        const tom = await server.signIn('Tom Okafor');

        expect(await tom.get(checkPath(' Tom@MAIL.test '))).toEqual({ available: true, suggestions: [] });
        expect(await tom.get(checkPath('Ann-Lee'))).toMatchObject({ available: false, reason: 'taken' });
        expect(await ann.get(checkPath('annlee'))).toMatchObject({ available: false, reason: 'yours' });
        expect(await tom.get(checkPath('paypa1'))).toMatchObject({ available: false, reason: 'reserved' });
        expect(await tom.get(checkPath('zoë'))).toMatchObject({
            reason: 'bad-character',
            suggestions: ['zoe', 'tom.zoe', 'hello.zoe'],
        });
    });

    it("suggests from the account's name before any typing, or from a name that is given", async () => {
        const { server } = await serverWithAnn();
        const namesake = await server.signIn('Ann Lee');

        expect((await namesake.get('/addresses/check')).suggestions).toEqual(['lee.ann', 'a.lee', 'hello.ann']);
        expect((await namesake.get(checkPath('', 'Priya Nair'))).suggestions[0]).toBe('priya.nair');
    });

    it('has three suggestions without digits for each of 40 namesakes', async () => {
        const server = await testServer();
        for (let person = 0; person < 40; person++) {
            const client = await server.signIn(`person ${person}`);
            const { suggestions } = await client.get(checkPath('', 'Ann Lee'));
            expect(suggestions.join(' ')).toMatch(/^[a-z.]+ [a-z.]+ [a-z.]+$/);
            await client.post('/addresses', { local: suggestions[0] });
        }
    });

    it('only ever suggests what can then be claimed', async () => {
        const server = await testServer();
        const text = fc.oneof(fc.constantFrom('', 'ann_lee', 'Ann Lee', 'admin', '李明'), fc.string({ maxLength: 40 }));
        for (const [index, [typed, name]] of fc.sample(fc.tuple(text, text), { seed: 3, numRuns: 40 }).entries()) {
            const client = await server.signIn(`person ${index}`);
            const { available, suggestions } = await client.get(checkPath(typed, name));
            expect(suggestions).toHaveLength(available ? 0 : 3);
            for (const local of suggestions) {
                expect(findAddressProblem(local, 'mail.test')).toBeNull();
                expect((await client.post('/addresses', { local })).email).toBe(`${local}@mail.test`);
            }
        }
    });

    it('needs a session', async () => {
        const server = await testServer();
        expect((await server.anonymous.call('GET', checkPath('ann'))).status).toBe(401);
    });

    it('is limited for each person, not for all', async () => {
        const { server, ann } = await serverWithAnn();
        // The limiter keeps real time, so this sends enough to pass the limit even across the turn of a minute.
        const statuses: number[] = [];
        while (statuses.length <= 600 && statuses.at(-1) !== 429) {
            statuses.push((await ann.call('GET', checkPath('free.name'))).status);
        }
        expect(statuses.indexOf(429)).toBeGreaterThanOrEqual(300);
        expect((await (await server.signIn('Tom')).get(checkPath('free.name'))).available).toBe(true);
    });
});

describe('a claim', () => {
    it("keeps the owner's spelling, cleaned, and makes the first address the default", async () => {
        const client = await (await testServer()).signIn();
        const claim = { local: ' Ann-Marie.Lee@mail.test', displayName: ' Ann Lee ', signature: 'Ann\n07700 900123\n' };

        expect(await client.post('/addresses', claim)).toMatchObject({
            email: 'ann-marie.lee@mail.test',
            displayName: 'Ann Lee',
            signature: 'Ann\n07700 900123',
            isDefault: true,
        });
        expect((await client.post('/addresses', { local: 'ann.work' })).isDefault).toBe(false);
    });

    it('is refused, with the reason, for a broken rule or a reserved name', async () => {
        const { server, ann } = await serverWithAnn({ env: { MAIL_DOMAIN: 'larkfield.example' } });
        const refusalOf = async (body: object) => {
            const answer = await ann.call('POST', '/addresses', body);
            return `${answer.status} ${answer.body.error.message}`;
        };

        expect(await refusalOf({ local: 'ann..b' })).toBe('400 Use one dot or hyphen at a time.');
        expect(await refusalOf({ local: 'fine', displayName: 'Ann\r\nBcc: x' })).toMatch(/^400 .*one line/);
        expect(await refusalOf({})).toMatch(/^400 local/);
        for (const local of ['pfmail', 'larkfield', 'Admin', 'post.master']) {
            expect(await refusalOf({ local })).toBe('400 That name is reserved.');
            expect((await (await server.signIn('New')).call('POST', '/addresses', { local })).status).toBe(400);
        }
    });

    it('is safe to repeat, even at once', async () => {
        const client = await (await testServer()).signIn();
        const answers = await Promise.all([1, 2, 3, 4].map(() => client.post('/addresses', { local: 'ann.lee' })));

        expect((await client.get('/addresses')).items).toEqual([answers[0]]);
        expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    });

    it('has one winner among 50 people with 50 spellings of one name', async () => {
        const server = await testServer();
        const spelling = (n: number) =>
            [...'annlee']
                .map((letter, at) => letter + (at < 5 ? ['', '.', '-'][Math.floor(n / 3 ** at) % 3] : ''))
                .join('');
        const people = await Promise.all(Array.from({ length: 50 }, (_, n) => server.signIn(`person ${n}`)));

        const answers = await Promise.all(
            people.map((who, n) => who.call('POST', '/addresses', { local: spelling(n) })),
        );

        expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
        const owned = await Promise.all(people.map(async (who) => (await who.get('/addresses')).items));
        expect(owned.flat()).toEqual([answers.find(({ status }) => status === 200)!.body]);
    });

    it('stops at ten addresses with one default, even when they come at once', async () => {
        const client = await (await testServer()).signIn();
        const answers = await Promise.all(
            [...'abcdefghijklm'].map((letter) => client.call('POST', '/addresses', { local: `ann.${letter}` })),
        );

        const refusals = answers.filter(({ status }) => status !== 200).map(({ body }) => body.error.message);
        expect(refusals).toEqual(Array(3).fill('A mailbox can have at most 10 addresses.'));
        const { items } = await client.get('/addresses');
        expect(items.filter((address) => address.isDefault)).toHaveLength(1);
    });
});

describe('changing an address', () => {
    it('keeps a name and signature for each', async () => {
        const { ann } = await serverWithAnn();
        const work = await ann.post('/addresses', { local: 'ann.work', displayName: 'Dr Lee', signature: 'Regards' });
        await ann.patch(`/addresses/${work.id}`, { signature: 'Dr A. Lee', email: 'other@mail.test' });

        expect((await ann.get('/addresses')).items).toEqual([ann.address, { ...work, signature: 'Dr A. Lee' }]);
    });

    it('keeps exactly one default, which is on', async () => {
        const { ann } = await serverWithAnn();
        const work = await ann.post('/addresses', { local: 'ann.work' });
        const statusOf = async ({ id }, change: object) => (await ann.call('PATCH', `/addresses/${id}`, change)).status;

        expect(await statusOf(ann.address, { disabled: true })).toBe(409);
        expect(await statusOf(ann.address, { isDefault: false })).toBe(400);
        expect(await statusOf(work, { isDefault: true })).toBe(200);
        expect(await statusOf(ann.address, { disabled: true })).toBe(200);
        expect(await statusOf(ann.address, { isDefault: true })).toBe(409);
        expect((await ann.get('/addresses')).items).toMatchObject([
            { isDefault: false, disabled: true },
            { isDefault: true, disabled: false },
        ]);
    });

    it('is for its owner only, who keeps it while it is off', async () => {
        const { server, ann } = await serverWithAnn();
        const old = await ann.post('/addresses', { local: 'ann.old' });
        await ann.patch(`/addresses/${old.id}`, { disabled: true });
        const tom = await server.newUser('tom');

        expect((await tom.call('PATCH', `/addresses/${old.id}`, { disabled: false })).status).toBe(404);
        expect((await tom.get(checkPath('annold'))).reason).toBe('taken');
        expect((await tom.call('POST', '/addresses', { local: 'ann.old' })).status).toBe(409);
    });
});
