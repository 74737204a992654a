/** Fills a mailbox with one of everything, over SMTP, the API and `pfmail import`. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { confirmation, flight, stay, table, train } from '../support/booking-mail';
import { billMail, invitationMail, parcelMail } from '../support/card-mail';
import type { TestUser } from '../support/client';
import { runPfmail } from '../support/process';
import type { TestServer } from '../support/server';
import { scratchFolder } from '../support/settings';
import { largeMail } from '../support/stores';

export async function fillMailbox(server: TestServer, ann: TestUser, bob: TestUser) {
    server.authorise('okafor.example', 'riverside.example', 'northwind.example', 'plots.example', 'skylark.example');
    await ann.patch('/me', {
        settings: { groupCategories: true, linkCalendar: true, linkNotes: true, linkDocs: true },
    });
    await ann.post('/addresses', { local: 'ann.shops', displayName: 'Ann Lee', signature: 'Ann' });
    await importOldMail(server, ann);
    await receiveCards(server, ann);
    await receiveAndFile(server, ann);
    await write(server, ann, bob);
}

/** An import leaves its terms in a search block. Later mail's stay in lists. */
async function importOldMail(server: TestServer, ann: TestUser) {
    const file = join(scratchFolder(), 'old.eml');
    const header = 'From: tom@okafor.example\r\nDate: 1 Mar 2020 10:00 +0000\r\nSubject: Orchard';
    writeFileSync(file, `${header}\r\n\r\nThe quince is in flower.\r\n`);
    const { status, stderr } = await runPfmail(['import', ann.email, file], server.env);
    assert.equal(status, 0, stderr);
}

async function receiveCards(server: TestServer, ann: TestUser) {
    const invitation = await server.deliver(
        ann,
        invitationMail(['DTSTART:20270315T180000Z', 'DTEND:20270315T190000Z']),
    );
    await ann.post(`/action-items/${invitation.actionItems[0].id}/rsvp`, { rsvp: 'maybe' });
    const bill = await server.deliver(ann, billMail('2027-03-14'));
    await ann.post('/reminders', { messageId: bill.id, source: 'bill' });
    await server.deliver(ann, parcelMail('2027-03-12'));
    const bookings = [
        flight('ZL204', ['LHR', '2027-04-02T07:25'], ['LIS', '2027-04-02T10:05']),
        train('1N08', ['York', '2027-04-01T15:02'], ['London', '2027-04-01T17:00']),
        stay('2027-04-02T15:00', '2027-04-05T11:00'),
        table('2027-03-20T19:30'),
    ];
    for (const booking of bookings) await server.deliver(ann, confirmation(booking));
}

async function receiveAndFile(server: TestServer, ann: TestUser) {
    const label = await ann.post('/labels', { name: 'Family', colour: '#625FFF' });
    const folder = await ann.post('/folders', { name: 'Garden' });
    await ann.post('/filters', { conditions: { from: 'tom@okafor.example' }, actions: { labelId: label.id } });
    await ann.post('/blocked-senders', { address: 'pest@nuisance.example' });
    await server.deliver(ann, { from: 'pest@nuisance.example', subject: 'Again', text: 'Me again.' });
    await server.deliver(ann, {
        from: 'Seed Weekly <news@seeds.example>',
        subject: 'This week’s newsletter',
        list: { id: 'weekly.seeds.example', unsubscribe: 'mailto:leave@seeds.example' },
        html: '<p>Sow now.</p><img src="https://seeds.example/bed.png" width="600" height="300">',
    });

    const scan = await server.deliver(ann, largeMail('Scan'));
    await ann.post('/companions/notes', { messageId: scan.id });
    await ann.post('/companions/calendar', { messageId: scan.id, fireAt: '2027-03-18T09:00:00Z' });
    const changes = [
        { folderId: folder.id, isStarred: true },
        { snoozedUntil: '2027-03-10T18:00:00Z' },
        { state: 'archived', isRead: true },
        { state: 'junk' },
    ];
    for (const change of changes) {
        const attachments = [{ filename: 'recipe.txt', content: 'Simmer for an hour.' }];
        const { id } = await server.deliver(ann, { subject: 'Jelly', text: 'Quince jelly, from Zoë.', attachments });
        await ann.patch(`/messages/${id}`, change);
        if (change.folderId) await ann.post('/companions/documents', { messageId: id });
    }
}

async function write(server: TestServer, ann: TestUser, bob: TestUser) {
    const letter = (subject: string) => ({ id: randomUUID(), to: [bob.email], subject, text: 'At one?' });
    await ann.post('/messages/send', { ...letter('Lunch'), undoSeconds: 0 });
    await ann.post('/messages/send', { ...letter('Scheduled'), sendAt: '2027-03-10T15:00:00Z' });
    await ann.put(`/drafts/${randomUUID()}`, { to: ['tom@oka'], subject: 'Half written', text: 'Dear Tom,' });
    await ann.put('/vacation', { enabled: true, body: 'Away until May.', start: '2027-04-01', end: '2027-05-01' });
    await server.settle();
}
