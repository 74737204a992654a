import { readFileSync } from 'node:fs';
import { button, expect, inspectScreen, openTab, test } from './support/fixtures';

test('acceptance 12: an mbox export becomes ready, and its file holds every message', async ({ app, server, ann }) => {
    for (const subject of ['First', 'Second']) await server.deliver(ann, { subject, text: 'Hello' });
    await openTab(app, 'Settings');
    await button(app, 'Export').click();
    await button(app, 'One mbox file').click();
    await expect(app.getByText('Ready', { exact: true })).toBeVisible();
    await inspectScreen(app, 'export');

    const download = app.waitForEvent('download');
    await button(app, 'Download').click();
    const mbox = readFileSync(await (await download).path(), 'utf8');
    expect(mbox.match(/^Subject: \w+/gm)).toEqual(['Subject: First', 'Subject: Second']);
});
