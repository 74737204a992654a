import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';

test('an overlong body or header is refused, with or without a session, and the next call is answered', async () => {
    const { server, ann } = await serverWithAnn();
    const long = 'x'.repeat(1024 * 1024);
    const tooLarge = { status: 413, body: { error: { code: 'too_large' } } };
    expect(await server.anonymous.call('POST', '/auth/session', { code: long })).toMatchObject(tooLarge);
    expect(await ann.call('POST', '/labels', { name: long })).toMatchObject(tooLarge);
    expect(await ann.call('GET', `/search?q=${long.slice(0, 17_000)}`)).toMatchObject({ status: 431 });
    expect(await ann.list()).toEqual([]);
});
