import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { field, openList, write } from './support/compose';
import { button, expect, inspectScreen, row, signIn, test } from './support/fixtures';

test.use({ serverOptions: { now: '2027-03-10T09:00:00Z' } });

const MB = 1024 * 1024;

async function attach(page: Page, name: string, content: string | Buffer) {
    const path = test.info().outputPath(name);
    await writeFile(path, content);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Attach file').click();
    await (await chooser).setFiles(path);
}

test('recipients complete from past mail, a pasted list works, and a slip is shown', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Hello', text: 'Hello' });
    await button(app, 'Compose').click();
    await button(app, 'Send').click();
    await expect(app.getByText('Add at least one recipient.')).toBeVisible();

    await field(app, 'To').fill('"Voss, Ida" <ida@voss.example>; Ray, Bob <bob@ray.example>, cyd.example');
    await field(app, 'To').pressSequentially('oka');
    await expect(button(app, 'Tom Okafor, tom@okafor.example')).toBeVisible();
    await inspectScreen(app, 'compose-recipients');
    await button(app, 'Tom Okafor, tom@okafor.example').click();
    await button(app, 'Send').click();
    await expect(app.getByText('“cyd.example” is not an email address.')).toBeVisible();

    await button(app, 'Remove cyd.example').click();
    await button(app, 'Cc and Bcc').click();
    await field(app, 'Bcc').pressSequentially('eve@moss.example fay@moss.example');
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    expect(await ann.get(`/messages/${(await ann.list('scheduled'))[0].id}`)).toMatchObject({
        to: ['ida@voss.example', 'bob@ray.example', 'tom@okafor.example'],
        bcc: ['eve@moss.example', 'fay@moss.example'],
    });
});

test('Reply all leaves from the address written to, and the signature follows From', async ({ page, server, ann }) => {
    const shops = await ann.post('/addresses', { local: 'ann.shops', signature: 'A. Lee' });
    const received = await server.deliver(ann, {
        to: [shops.email, 'ida@voss.example'],
        cc: ['Desk@theatre.example', 'bob@ray.example'],
        replyTo: 'desk@theatre.example',
        subject: 'Tickets',
        text: 'How many?',
    });
    await signIn(page, `/app/message/${received.id}`);
    await expect(button(page, 'Reply all')).toBeVisible();
    await inspectScreen(page, 'reply-buttons');
    await button(page, 'Reply all').click();
    const signed = /^\n\n-- \nA\. Lee\n\nOn .*, Tom Okafor <tom@okafor.example> wrote:\n> How many\?$/;
    await expect(field(page, 'Message')).toHaveValue(signed);
    await inspectScreen(page, 'compose-reply');
    await button(page, `From ${shops.email}`).click();
    await button(page, ann.email).click();
    await expect(field(page, 'Message')).toHaveValue(/^\n\nOn /);
    await button(page, `From ${ann.email}`).click();
    await button(page, shops.email).click();
    await expect(field(page, 'Message')).toHaveValue(signed);

    await button(page, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    expect(await ann.get(`/messages/${(await ann.list('scheduled'))[0].id}`)).toMatchObject({
        from: shops.email,
        to: ['desk@theatre.example'],
        cc: ['ida@voss.example', 'bob@ray.example'],
        subject: 'Re: Tickets',
        threadId: received.threadId,
    });
});

test('Forward keeps attachments and pictures, and more can be added with progress', async ({ app, server, ann }) => {
    const bob = await server.newUser('bob.ray');
    await server.deliver(ann, {
        subject: 'Walk',
        text: 'Here.',
        html: '<p>Here.</p><img src="cid:view">',
        attachments: [
            { filename: 'map.txt', content: 'N' },
            { filename: 'view.png', content: 'Hills', cid: 'view' },
        ],
    });
    await row(app, 'Walk').click();
    await button(app, 'Forward').click();
    await expect(field(app, 'Message')).toHaveValue(/Forwarded message -+\nFrom: Tom Okafor[^]*\n\nHere\.$/);
    await field(app, 'To').fill(bob.email);

    let letThrough = () => {};
    const held = new Promise<void>((resolve) => (letThrough = resolve));
    await app.route('**/attachments', (route) => held.then(() => route.continue()));
    await attach(app, 'Zoë’s notes.pdf', 'Bring boots');
    await app.getByRole('progressbar', { name: 'Uploading Zoë’s notes.pdf' }).scrollIntoViewIfNeeded();
    await inspectScreen(app, 'compose-uploading');
    await button(app, 'Send').click();
    letThrough();

    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    await server.advanceClock(5000);
    const { subject, attachments } = await bob.get(`/messages/${(await bob.list())[0].id}`);
    expect(subject).toBe('Fwd: Walk');
    expect(attachments).toMatchObject([
        { filename: 'map.txt' },
        { filename: 'view.png' },
        { filename: 'Zoë’s notes.pdf', mime: 'application/pdf' },
    ]);
    expect(`${await bob.get(`/attachments/${attachments[2].id}`)}`).toBe('Bring boots');
});

test('a file comes from the documents app once that link is on', async ({ app, server, ann }) => {
    const { id } = await server.deliver(ann, { attachments: [{ filename: 'lease.pdf', content: 'Lease' }] });
    await write(app, 'ida@voss.example');
    await expect(button(app, 'From Documents')).toBeHidden();
    await ann.patch('/me', { settings: { linkDocs: true } });
    await ann.post('/companions/documents', { messageId: id });
    await button(app, 'From Documents').click();
    await button(app, 'lease.pdf, 1 KB').click();
    await button(app, 'Remove lease.pdf').scrollIntoViewIfNeeded();
    await inspectScreen(app, 'compose-document');
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toMatchObject([{ hasAttachments: true }]);
});

test('a file that would pass 25 MB in all is refused, and the draft stays', async ({ app, ann }) => {
    await write(app, 'ida@voss.example');
    await attach(app, 'small.pdf', 'Small');
    await expect(button(app, 'Remove small.pdf')).toBeVisible();
    await attach(app, 'film.pdf', Buffer.alloc(25 * MB));
    await expect(app.getByText('Not attached: film.pdf. A message can carry at most 25 MB')).toBeVisible();
    await inspectScreen(app, 'compose-too-large');
    await button(app, 'Close').click();
    await expect.poll(() => ann.list('draft')).toMatchObject([{ snippet: 'Shall we say one?', hasAttachments: true }]);
});

test('a draft and its file survive failed calls and a killed app, until it is discarded', async ({ app, ann }) => {
    const saving = /\/(drafts\/|attachments$)/;
    await app.route(saving, (route) => route.abort());
    await write(app, 'ida@vo');
    await attach(app, 'menu.pdf', 'Soup');
    await expect(app.getByText('Not uploaded yet.')).toBeVisible();
    await app.reload();
    await expect(field(app, 'Message')).toHaveValue('Shall we say one?');
    await button(app, 'Close').click();
    await openList(app, 'Drafts');
    await expect(row(app, 'Lunch')).toBeVisible();
    expect(await ann.list('draft')).toEqual([]);

    await app.unroute(saving);
    await app.reload();
    await expect.poll(() => ann.list('draft')).toMatchObject([{ to: ['ida@vo'], hasAttachments: true }]);
    await row(app, 'Lunch').click();
    await expect(button(app, 'Remove menu.pdf')).toBeVisible();
    await button(app, 'Discard draft').click();
    await button(app, 'Discard').click();
    await expect.poll(() => ann.list('draft')).toEqual([]);
    await expect(row(app, 'Lunch')).toBeHidden();
});

test('a send that the server refuses comes back as a draft, with the reason', async ({ app, ann }) => {
    const crowd = Array.from({ length: 100 }, (_, index) => `guest${index}@party.example`);
    for (let count = 0; count < 5; count += 1) await ann.post('/messages/send', { id: crypto.randomUUID(), to: crowd });
    await write(app, 'ida@voss.example');
    await button(app, 'Send').click();
    await expect(app.getByText('“Lunch” was not sent, and is in Drafts')).toBeVisible();
    await expect(app.getByText('500 recipients a day')).toBeVisible();
    await expect.poll(() => ann.list('draft')).toMatchObject([{ snippet: 'Shall we say one?' }]);
});
