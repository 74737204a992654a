import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '@/runtime/config';
import { resolverFor } from '@/runtime/dns';
import { testServer } from '../support/fixtures';
import { freePort } from '../support/ports';
import { scratchFolder } from '../support/settings';

test.each([
    ['MAIL_DOMAIN', '@family.example'],
    ['MAIL_DOMAIN', 'https://family.example/'],
    ['POSTMASTER_ADDRESS', 'you'],
    ['SMTP_RELAY_URL', '127.0.0.1:587'],
    ['SMTP_RELAY_URL', 'smtps://user:12/secret@relay.example:465'],
    ['SMTP_RELAY_URL', "'smtps://user:secret@relay.example:465'"],
    ['FETCH_ALLOWED_HOSTS', 'http://127.0.0.1:9000/'],
    ['TRUSTED_PROXIES', 'localhost'],
    ['DATABASE_URL', 'mysql://user:secret@db.example/mail'],
    ['LOG_LEVEL', 'loud'],
    ['PORT', '80a'],
])('%s=%s is refused by its name, and no password is shown', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*secret)`));
});

test('a port in use and a database that is not there are refused by their settings', async () => {
    const { port, smtpPort } = (await testServer()).running;
    await expect(testServer({ env: { PORT: `${port}` } })).rejects.toThrow(/^PORT .*in use/);
    await expect(testServer({ env: { SMTP_PORT: `${smtpPort}` } })).rejects.toThrow(/^SMTP_PORT .*in use/);
    const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/mail`;
    await expect(testServer({ env: { DATABASE_URL } })).rejects.toThrow(/^DATABASE_URL .*ECONNREFUSED/);
});

test('DNS records may be written as in a zone file', async () => {
    const DNS_RECORDS_FILE = join(scratchFolder(), 'records.json');
    writeFileSync(DNS_RECORDS_FILE, JSON.stringify({ 'Shop.Example.': { txt: 'v=spf1 -all' } }));
    expect(await resolverFor(readConfig({ DNS_RECORDS_FILE }))('shop.example', 'TXT')).toEqual([['v=spf1 -all']]);
});
