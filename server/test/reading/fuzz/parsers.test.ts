import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { messagesIn } from '@/cli/mail-files';
import { writeMbox } from '@/exports/mbox';
import type { Original } from '@/exports/originals';
import { readDeliveryReport } from '@/reading/delivery-report';
import { unpackBody } from '@/reading/packed-body';
import { readMessage } from '@/reading/read-message';
import { fillPictures } from '@/reading/sanitising/picture-references';
import { recordsResolver } from '@/runtime/dns';
import { unsubscribeWaysOf } from '@/unsubscribe/list-header';
import { hasAll, readQuery } from '@pfmail/common/search';
import { termsOf, wantedIn } from '@pfmail/common/search-terms';
import { findingsIn } from '../../extraction/messages';
import { bounceMail } from '../../support/bounce-mail';
import { scratchFolder } from '../../support/settings';
import { loadsIn } from '../loads';
import { mutatedMessages, NOW, SERIES } from './messages';
import { mutated, runs } from './mutations';

const read = (raw: string) => readMessage({ raw: Buffer.from(raw), receivedAt: NOW }, recordsResolver({}));

test('no step fails on a mutated message, its cards hold only real values, and its body loads nothing', async () => {
    let withCards = 0;
    const property = fc.asyncProperty(await mutatedMessages(), async (raw) => {
        const { failures, findings, body } = await read(raw);
        expect(failures).toEqual([]);
        expect(JSON.stringify(findings)).not.toMatch(/NaN|Invalid Date|\[object |undefined/);
        expect(loadsIn(fillPictures(unpackBody(body).html, (index) => `/proxy?u=${index}`))).toEqual([]);
        if (findings.actionItems.length + findings.bookings.length > 0) withCards++;
    });
    await fc.assert(property, runs(300));
    expect(withCards).toBeGreaterThan(100);
});

test('a mutated calendar gives no invitation, or one that starts at a real time', async () => {
    const rules = ['FREQ=DAILY;', 'FREQ=YEARLY;', 'COUNT=3;', 'BYMONTHDAY=-31;', 'BYWEEKNO=53;', 'BYYEARDAY=366;'];
    const property = fc.asyncProperty(mutated(SERIES, rules), async (content) => {
        const files = [{ type: 'text/calendar', name: 'invite.ics', content }];
        const { actionItems } = await findingsIn({ subject: 'Invitation', body: 'Please come.', files });
        for (const item of actionItems) {
            if (item.kind === 'invitation') expect(item.eventStart).toMatch(/^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/);
        }
    });
    await fc.assert(property, runs(200));
});

test('any messages come out of an mbox as they went in', async () => {
    const file = join(scratchFolder(), 'mail.mbox');
    const piece = fc.constantFrom('From ', '>', '\n', '\r\n', '\r', '-', 'a@b.example Mon Mar 01 09:00:00 2027', 'é\0');
    const message = fc.array(piece, { maxLength: 20 }).map((pieces) => Buffer.from(pieces.join(''), 'latin1'));
    const property = fc.asyncProperty(fc.array(message, { minLength: 1, maxLength: 4 }), async (messages) => {
        const originals: Partial<Original>[] = messages.map((raw) => ({ raw, receivedAt: NOW }));
        await writeFile(file, writeMbox(Readable.from(originals)));
        expect(await Readable.from(messagesIn(file)).toArray()).toEqual(messages);
    });
    await fc.assert(property, runs(100));
});

test('List-Unsubscribe gives only a web address, or one recipient and a subject of one line', () => {
    const header = '<mailto:leave+a@list.example?subject=Stop%20it&body=Now>, <https://list.example/u?id=1>';
    const tricks = ['%0D%0ABcc:x@other.example', ',x@other.example', '&to=x@other.example', 'javascript:', 'file://'];
    const property = fc.property(mutated(header, tricks), (text) => {
        const { web, mail } = unsubscribeWaysOf(text);
        if (web) expect(web.protocol).toMatch(/^https?:$/);
        if (mail) expect(`${mail.to} ${mail.subject}`).toMatch(/^[^\s@,;<>]+@[\w.-]+ [^\r\n]*$/);
    });
    fc.assert(property, runs(1000));
});

test('a mutated bounce gives no report, or one whose values are single lines', async () => {
    const { raw } = bounceMail({ from: 'ann.lee@mail.test', messageIdHeader: '<one@mail.test>' }, [
        'Final-Recipient: rfc822; <tom@okafor.example>',
        'Action: failed',
        'Diagnostic-Code: smtp; 550 5.1.1 No such\r\n mailbox',
    ]);
    const property = fc.asyncProperty(mutated(String(raw)), async (text) => {
        const { parts, failures } = await read(text);
        expect(failures).toEqual([]);
        const report = readDeliveryReport(parts);
        const values = report?.failures.flatMap(({ addresses, reason }) => [...addresses, reason]) ?? [];
        expect([report?.messageIdHeader, ...values].join()).not.toMatch(/\p{Cc}/u);
    });
    await fc.assert(property, runs(200));
});

test('any query wants only whole terms, and any text is found by itself', () => {
    const words = ['from:', 'label:', '東京都', 'ｶﾞ', 'ﷺ', '한국어', 'https://a.example/b', '½', '😀'];
    const query = mutated('from:"Tom Okafor" has:attachment label:Café Straße 42.50', words);
    const property = fc.property(fc.oneof(query, fc.string({ unit: 'binary' })), (text) => {
        for (const { term } of readQuery(text, [{ id: 'one', name: 'Café' }])) expect(term).toMatch(/^\S+$/);
        expect(hasAll(termsOf([text]), wantedIn(text))).toBe(true);
    });
    fc.assert(property, runs(1000));
});
