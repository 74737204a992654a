import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { changeMailbox } from '@/storage/scope';
import { HOUR_MS } from '@pfmail/common/time';
import { sendOverSmtp } from '../support/smtp';
import { blobFilesIn, largeMail, locationsIn } from '../support/stores';
import { annAndBob, openNewest } from '../support/writing';

async function withStore() {
    const { server, ann, ...rest } = await annAndBob();
    const mailbox = await openMailbox(server.running.services, ann.user.id);
    const files = () => blobFilesIn(server.env.DATA_DIR!);

    /** Makes the store hang. `reached` resolves when it is first called. */
    function hang(method: 'read' | 'write') {
        const original: (location: string, bytes: Buffer) => Promise<unknown> = mailbox.blobStore[method];
        let release = () => {};
        const released = new Promise<void>((resolve) => (release = resolve));
        const reached = new Promise<void>((resolve) => {
            vi.spyOn(mailbox.blobStore, method).mockImplementation((async (location: string, bytes: Buffer) => {
                resolve();
                return released.then(() => original(location, bytes));
            }) as never);
        });
        return { reached, release };
    }
    return { server, ann, mailbox, files, hang, ...rest };
}

test('while the store hangs, large mail is accepted, delivered and read, and it moves there later', async () => {
    const { server, ann, mailbox, files, hang } = await withStore();
    const { reached, release } = hang('write');
    const mail = largeMail('Scan');
    await sendOverSmtp(server.running.smtpPort, { ...mail, to: ann.email });
    await reached;
    await expect.poll(() => ann.list()).toHaveLength(1);
    const download = `/attachments/${(await openNewest(ann)).attachments[0].id}`;
    expect(mail.attachments[0].content.equals(await ann.get(download))).toBe(true);

    release();
    await server.settle();
    expect(files()).toHaveLength(2);
    expect(files()).toEqual(await locationsIn(mailbox));
    expect(mail.attachments[0].content.equals(await ann.get(download))).toBe(true);
});

test('a send that waits for its attachment holds up no other change, and goes out once', async () => {
    const { server, ann, bob, mail, wait, hang } = await withStore();
    const scan = largeMail('Scan');
    const received = await server.deliver(ann, scan);
    const { reached, release } = hang('read');
    const sending = ann.post('/messages/send', mail({ attachmentIds: [received.attachments[0].id] }));
    await reached;
    expect(await ann.patch(`/messages/${received.id}`, { isStarred: true })).toMatchObject({ isStarred: true });

    release();
    await sending;
    await wait(HOUR_MS / 2);
    expect(await bob.list()).toHaveLength(1);
    const copy = await bob.get(`/attachments/${(await openNewest(bob)).attachments[0].id}`);
    expect(scan.attachments[0].content.equals(copy)).toBe(true);
});

test('a write that fails half-way, or is rolled back, leaves nothing in the store for good', async () => {
    const { server, mailbox, files } = await withStore();
    const blob = () => [{ id: randomUUID(), bytes: randomBytes(300_000) }];
    const { write } = mailbox.blobStore;
    vi.spyOn(mailbox.blobStore, 'write').mockImplementationOnce(async (location, bytes) => {
        await write(location, bytes);
        throw new Error('The answer was lost');
    });
    await expect(putBlobs(mailbox, blob())).rejects.toThrow('lost');
    const rolledBack = changeMailbox(mailbox, async (mailbox) => {
        await putBlobs(mailbox, blob());
        throw new Error('Rolled back');
    });
    await expect(rolledBack).rejects.toThrow('Rolled back');
    await putBlobs(mailbox, blob());
    expect(files()).toHaveLength(2);

    await server.advanceClock(HOUR_MS);
    expect(files()).toHaveLength(1);
    expect(files()).toEqual(await locationsIn(mailbox));
});

test('a blob that is replaced while it moves keeps its new bytes', async () => {
    const { server, mailbox, files, hang } = await withStore();
    const replaceWith = (bytes: Buffer) =>
        changeMailbox(mailbox, async (mailbox) => {
            await deleteBlobs(mailbox, ['draft']);
            await putBlobs(mailbox, [{ id: 'draft', bytes }]);
        });
    const { reached, release } = hang('write');
    await replaceWith(randomBytes(300_000));
    await reached;
    await replaceWith(Buffer.from('Short'));
    release();
    await server.settle();
    expect(String(await readBlob(mailbox, 'draft'))).toBe('Short');
    expect(files()).toEqual([]);
});
