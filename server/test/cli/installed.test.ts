import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import manifest from '../../../package.json';
import { confirmation, flight } from '../support/booking-mail';
import { newUser } from '../support/client';
import { spawnForTest } from '../support/process-fixtures';
import { newInstallation, scratchFolder } from '../support/settings';
import { sendOverSmtp } from '../support/smtp';

/** The built server as npm would install it, with no source and no development package in reach. */
function installedCopy() {
    const root = scratchFolder();
    for (const path of ['package.json', 'dist/server']) cpSync(path, join(root, path), { recursive: true });
    for (const name of Object.keys(manifest.dependencies)) {
        const link = join(root, 'node_modules', name);
        mkdirSync(dirname(link), { recursive: true });
        symlinkSync(resolve('node_modules', name), link, 'junction');
    }
    return root;
}

test('outside the checkout, the server starts, its readers know their airports, and it logs its stop', async () => {
    const server = await spawnForTest(await newInstallation(), 'serve', installedCopy());
    const ann = await newUser(() => server.url, 'ann.lee');
    const mail = confirmation(flight('ZL204', ['LHR', '2027-04-02T07:25'], ['LIS', '2027-04-02T10:05']));
    await sendOverSmtp(server.smtpPort, { to: ann.email, date: new Date('2027-03-10'), ...mail });
    await expect.poll(() => ann.list()).toHaveLength(1);
    const { bookings } = await ann.get(`/messages/${(await ann.list())[0].id}`);
    expect(JSON.stringify(bookings)).toContain('Europe/Lisbon');

    expect(await server.stop()).toBe(0);
    const logged = server.output.stderr.split('\n').filter((line) => line.startsWith('{'));
    expect(logged.map((line) => JSON.parse(line).msg)).toEqual(expect.arrayContaining(['started', 'stopped']));
});
