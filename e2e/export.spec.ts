import { readFileSync } from 'node:fs';
import { button, expect, inspectScreen, openTab, test } from './support/fixtures';

test('acceptance 12: an mbox export is queued, runs and is ready, and its file holds every message', async ({
    app,
    server,
    ann,
}) => {
    await server.deliver(ann, { subject: 'First', attachments: [{ filename: 'a.bin', content: Buffer.alloc(2e6) }] });
    await server.deliver(ann, { subject: 'Second', text: 'Hello' });
    await openTab(app, 'Settings');
    await button(app, 'Export').click();
    await inspectScreen(app, 'export-choice');

    // The export is held at its first write to the blob store, so that it is seen running.
    const { blobStore } = server.running.services;
    const { write } = blobStore;
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    blobStore.write = (...blob) => released.then(() => write(...blob));
    const started = app.waitForResponse((response) => response.request().method() === 'POST');
    try {
        await button(app, /One mbox file/).click();
        expect(await (await started).json()).toMatchObject({ state: 'queued' });
        await expect(app.getByText('1 of 2 messages')).toBeVisible();
        await inspectScreen(app, 'export-running');
    } finally {
        release();
    }
    await expect(app.getByText('Ready', { exact: true })).toBeVisible();
    await inspectScreen(app, 'export');

    const download = app.waitForEvent('download');
    await button(app, 'Download').click();
    const mbox = readFileSync(await (await download).path(), 'utf8');
    expect(mbox.match(/^Subject: \w+/gm)).toEqual(['Subject: First', 'Subject: Second']);
});
