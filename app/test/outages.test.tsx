import { screen, waitFor } from '@testing-library/react-native';
import { findPostgres, startPostgres } from '../../server/test/support/postgres';
import { mountSmallDisk } from '../../server/test/support/small-disk';
import { launchAsAnn, press } from './support/app';

const initdb = findPostgres();
const disk = mountSmallDisk();
afterAll(() => disk?.unmount());

interface Outage {
    begin(): unknown;
    end(): unknown;
}

/** Nobody presses the banner's button: the app recovers by itself. */
async function expectToRideOut({ server, ann }: Awaited<ReturnType<typeof launchAsAnn>>, outage: Outage) {
    await server.deliver(ann, { subject: 'Archive me', text: 'Hello' });
    await press(/Archive me/);
    await screen.findByLabelText('Message body');
    await waitFor(async () => expect(await ann.list()).toMatchObject([{ isRead: true }]));

    await outage.begin();
    try {
        await press('Archive');
        await screen.findByText('1 change is waiting to be sent.');
        await screen.findAllByRole('button', { name: 'Try again' });
    } finally {
        await outage.end();
    }
    await waitFor(async () => expect(await ann.list('archived')).toMatchObject([{ subject: 'Archive me' }]));
    await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
}

(initdb ? test : test.skip)('while the database is down, a change waits under the retry banner', async () => {
    const postgres = await startPostgres(initdb!);
    try {
        const launched = await launchAsAnn({ env: { DATABASE_URL: postgres.url } });
        await expectToRideOut(launched, { begin: postgres.halt, end: postgres.start });
    } finally {
        postgres.stop();
    }
});

(disk ? test : test.skip)('while the disk is full, a change waits under the retry banner', async () => {
    const launched = await launchAsAnn({ env: { DATA_DIR: disk!.folder } });
    async function begin() {
        disk!.fill();
        // SQLite's log may have some room left inside it.
        const fillLog = async () => {
            for (let number = 0; number < 1000; number++) {
                await launched.ann.patch(`/addresses/${launched.ann.address.id}`, { signature: `${number}` });
            }
        };
        await expect(fillLog()).rejects.toThrow('503');
    }
    await expectToRideOut(launched, { begin, end: disk!.free });
});
