import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { storedBytes } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { MAX_ATTACHMENT_BYTES } from '@pfmail/common/limits';
import { DAY_MS } from '@pfmail/common/time';
import { annAndBob, fileForm, openNewest } from '../support/writing';

test('uploaded files arrive byte for byte, whatever their name or type', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const files = [
        ['Zoë’s 写真.png', new Uint8Array(randomBytes(3000)), 'image/png'],
        ['notes.txt', 'One\nTwo\r\n.\r\n', 'text/plain'],
        ['letter.eml', `Subject: Inside\n\n${'long '.repeat(400)}`, 'message/rfc822'],
        ['parts.mht', '--x--', 'multipart/related'],
    ] as const;
    const uploads = await Promise.all(
        files.map(([name, content, type]) => ann.post('/attachments', fileForm(name, content, type))),
    );
    await ann.post('/messages/send', mail({ attachmentIds: uploads.map(({ id }) => id) }));
    await wait(5000);

    const { attachments } = await openNewest(bob);
    expect(attachments).toHaveLength(files.length);
    for (const [index, [filename, content]] of files.entries()) {
        expect(attachments[index].filename).toBe(filename);
        expect(await bob.get(`/attachments/${attachments[index].id}`)).toEqual(Buffer.from(content));
    }
    expect(await ann.list('sent')).toMatchObject([{ hasAttachments: true }]);
});

test('a forward carries copies, which outlive the original', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const original = await server.deliver(ann, { attachments: [{ filename: 'map.txt', content: 'North' }] });
    const forward = await ann.post('/messages/send', mail({ attachmentIds: [original.attachments[0].id] }));
    expect((await ann.get(`/messages/${original.id}`)).attachments).toHaveLength(1);
    await ann.patch(`/messages/${original.id}`, { state: 'trash' });
    await ann.delete(`/messages/${original.id}`);
    await wait(5000);
    expect(`${await ann.get(`/attachments/${forward.attachments[0].id}`)}`).toBe('North');
    expect((await openNewest(bob)).attachments).toMatchObject([{ filename: 'map.txt' }]);
});

test('25 MB in all is taken, one byte more is refused, and the draft stays', async () => {
    const { ann, mail } = await annAndBob();
    const upload = (size: number) => ann.call('POST', '/attachments', fileForm('big.bin', new Uint8Array(size)));
    const refusal = { status: 413, body: { error: { code: 'too_large', message: expect.stringContaining('25 MB') } } };
    expect(await upload(MAX_ATTACHMENT_BYTES + 100_000)).toMatchObject(refusal);

    const [full, extra] = [(await upload(MAX_ATTACHMENT_BYTES)).body, (await upload(1)).body];
    const draftId = randomUUID();
    await ann.put(`/drafts/${draftId}`, { text: 'Kept', attachmentIds: [full.id] });
    const tooMuch = mail({ draftId, attachmentIds: [full.id, extra.id] });
    expect(await ann.call('POST', '/messages/send', tooMuch)).toMatchObject(refusal);
    expect(await ann.get(`/messages/${draftId}`)).toMatchObject({ text: 'Kept', attachments: [{ id: full.id }] });
});

test('a repeated upload is stored once, and one that is never used is removed after a week', async () => {
    const { server, ann, wait } = await annAndBob();
    const used = await ann.post('/attachments', fileForm('used.txt', 'Used'));
    await ann.put(`/drafts/${randomUUID()}`, { attachmentIds: [used.id] });
    const mailbox = await openMailbox(server.running.services, ann.user.id);
    const before = await storedBytes(mailbox);

    const form = fileForm('unused.txt', 'Unused', 'text/plain', { id: randomUUID() });
    const unused = await ann.post('/attachments', form);
    expect(await ann.post('/attachments', form)).toEqual(unused);
    expect(await storedBytes(mailbox)).toBe(before + 'Unused'.length);

    await wait(7 * DAY_MS);
    expect((await ann.call('GET', `/attachments/${unused.id}`)).status).toBe(404);
    expect(`${await ann.get(`/attachments/${used.id}`)}`).toBe('Used');
    expect(await storedBytes(mailbox)).toBe(before);
});

test('a document can be attached only while its link is on', async () => {
    const { server, ann } = await annAndBob();
    const mailbox = await openMailbox(server.running.services, ann.user.id);
    const document = { id: randomUUID(), filename: 'lease.pdf', mime: 'application/pdf', sizeBytes: 5 };
    await mailbox.companions.linkDocs.save(mailbox, document, Buffer.from('Lease'));
    expect((await ann.call('POST', '/attachments', { documentId: document.id })).body.error.code).toBe('link_off');

    await ann.patch('/me', { settings: { linkDocs: true } });
    const attachment = await ann.post('/attachments', { documentId: document.id });
    expect(attachment).toMatchObject({ filename: 'lease.pdf', mime: 'application/pdf', sizeBytes: 5 });
    expect(`${await ann.get(`/attachments/${attachment.id}`)}`).toBe('Lease');
});

test('another mailbox’s file, a broken form and a full mailbox are refused', async () => {
    const { server, ann, bob, mail } = await annAndBob({ env: { QUOTA_MB: '1' } });
    const { id } = await bob.post('/attachments', fileForm('private.txt', 'Mine'));
    expect((await ann.call('POST', '/messages/send', mail({ attachmentIds: [id] }))).status).toBe(404);
    expect((await ann.call('POST', '/attachments', fileForm('a.txt', 'A', 'text/plain', { id }))).status).toBe(409);
    expect((await ann.call('POST', '/attachments', new FormData())).status).toBe(400);

    const headers = { authorization: `Bearer ${ann.token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="cut.txt"\r\n\r\nCut sho';
    expect((await fetch(`${server.url}/attachments`, { method: 'POST', headers, body })).status).toBe(400);

    const large = await ann.call('POST', '/attachments', fileForm('big.bin', new Uint8Array(1_100_000)));
    expect(large.body.error.code).toBe('mailbox_full');
});
