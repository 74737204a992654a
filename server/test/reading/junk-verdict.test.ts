import { generateKeyPairSync } from 'node:crypto';
import { dkimSign } from 'mailauth';
import { describe, expect, test } from 'vitest';
import { authenticate, type DnsResolver } from '@/reading/authenticate';
import { readHeading } from '@/reading/heading';
import { junkReasonOf } from '@/reading/junk/verdict';
import { parseMail } from '@/reading/parse';

const ALLOWS_CLIENT = 'v=spf1 ip4:192.0.2.1 -all';
const DENIES_CLIENT = 'v=spf1 ip4:192.0.2.99 -all';
const DNS_ERROR = 'SERVFAIL';

interface Arrival {
    records?: Record<string, string>;
    headers?: string[];
    mailFrom?: string;
}

function resolverOf(records: Record<string, string>): DnsResolver {
    return async (name, type) => {
        const record = records[name];
        if (record === DNS_ERROR) throw Object.assign(new Error('no answer'), { code: 'ESERVFAIL' });
        if (!record || type !== 'TXT') throw Object.assign(new Error('no record'), { code: 'ENOTFOUND' });
        return [[record]];
    };
}

const addressIn = (from: string): string => /[^\s<]+@[^\s>]+(?=>?$)/.exec(from)![0];
const messageFrom = (from: string, headers: string[] = []): string =>
    [`From: ${from}`, ...headers, 'Subject: Hello', '', 'Hello.', ''].join('\r\n');

async function judgeRaw(raw: string, mailFrom: string, records: Record<string, string>) {
    const envelope = { ip: '192.0.2.1', helo: 'client.example', mailFrom };
    const report = await authenticate(Buffer.from(raw), envelope, resolverOf(records));
    const { from, fromName, listId } = readHeading(await parseMail(Buffer.from(raw)));
    const author = { name: fromName, address: from, isFromList: listId !== null };
    return { report, reason: junkReasonOf(author, report, 'mail.test') };
}

function judge(from: string, { records = {}, headers, mailFrom = addressIn(from) }: Arrival = {}) {
    return judgeRaw(messageFrom(from, headers), mailFrom, records);
}

async function reasonWhenAuthenticated(from: string): Promise<string | null> {
    const { report, reason } = await judge(from, { records: { [addressIn(from).split('@')[1]!]: ALLOWS_CLIENT } });
    expect(report.isAligned).toBe(true);
    return reason;
}

describe('an imitation is junk, whether or not it passes its own checks', () => {
    test.each([
        ['PayPal <a@mailer.example>', 'PayPal'],
        ['"The PayPal Team" <a@mailer.example>', 'PayPal'],
        ['"P a y P a l" <a@mailer.example>', 'PayPal'],
        ['"Pay\u200bPal Resolution Centre" <a@mailer.example>', 'PayPal'],
        ['"РауРаl" <a@mailer.example>', 'PayPal'],
        ['"𝐍𝐞𝐭𝐟𝐥𝐢𝐱" <a@mailer.example>', 'Netflix'],
        ['"service@paypal.com" <a@mailer.example>', 'PayPal'],
        ['"Netflix Billing" <someone@gmail.com>', 'Netflix'],
        ['"Google Security" <someone@gmail.com>', 'Google'],
        ['Amazon <deals@mailer.example>', 'Amazon'],
        ['AppIe <a@mailer.example>', 'Apple'],
        ['"Chase Fraud Alerts" <a@mailer.example>', 'Chase'],
        ['Chase <no-reply@mailer.example>', 'Chase'],
        ['"DHL Paket" <a@mailer.example>', 'DHL'],
        ['"HM Revenue & Customs" <a@mailer.example>', 'HMRC'],
        ['"Societe Generale" <a@mailer.example>', 'Société Générale'],
        ['"Message from PayPal" <a@mailer.example>', 'PayPal'],
        ['"PayPal" <someone@hotmail.be>', 'PayPal'],
        ['Lufthansa <a@lufthansa-news.example>', 'Lufthansa'],
        ['"Royal Mail Choir Parcel Fee" <a@mailer.example>', 'Royal Mail'],
        ['"Royal Mail Running Late" <a@mailer.example>', 'Royal Mail'],
        ['"PayPal Club" <a@mailer.example>', 'PayPal'],
        ['"Royal Mail" <a@royal-mail-choir.example>', 'Royal Mail'],
        ['a@paypa1-choir.example', 'PayPal'],
        ['a@paypal-mail.example', 'PayPal'],
        ['a@paypal.github.io', 'PayPal'],
        ['a@paypa1.example', 'PayPal'],
        ['a@paypall.example', 'PayPal'],
        ['a@paypal.co', 'PayPal'],
        ['a@arnazon.example', 'Amazon'],
        ['a@micorsoft.example', 'Microsoft'],
        ['a@xn--pypal-4ve.example', 'PayPal'],
        ['a@secure-paypal.example', 'PayPal'],
        ['a@netflixbilling.example', 'Netflix'],
        ['a@chase-secure-login.example', 'Chase'],
        ['a@usps-redelivery.example', 'USPS'],
        ['a@paypal.mailer.example', 'PayPal'],
        ['a@chase.com.mailer.example', 'Chase'],
    ])('%s', async (from, brand) => {
        expect((await judge(from)).reason).toContain(`(${brand})`);
        expect(await reasonWhenAuthenticated(from)).toContain(`(${brand})`);
    });

    test.each(['Netflix Subscription Problem', 'Apple iCloud Storage'])(
        'unless it is vouched for: %s',
        async (name) => {
            expect((await judge(`"${name}" <a@mailer.example>`)).reason).toContain('an unrelated domain');
        },
    );

    test('the reason says what was claimed and where the message came from', async () => {
        expect((await judge('Barclays <a@news.mailer.example>')).reason).toBe(
            'Claims to be from a bank (Barclays) but was sent from an unrelated domain, mailer.example.',
        );
    });

    test('results that the message itself carries mean nothing', async () => {
        const { reason } = await judge('PayPal <service@paypal.com>', {
            records: { 'paypal.com': DENIES_CLIENT },
            headers: ['Authentication-Results: mail.test; spf=pass; dkim=pass; dmarc=pass header.from=paypal.com'],
        });
        expect(reason).toContain('paypal.com did not send it');
    });

    test('a list header does not excuse an imitation', async () => {
        const { reason } = await judge('PayPal <a@mailer.example>', { headers: ['List-Id: <news.mailer.example>'] });
        expect(reason).toContain('PayPal');
    });
});

describe('ordinary mail is not junk, with or without records', () => {
    test.each([
        'Chase <chase@family.example>',
        '"Chase Miller" <cm@gmail.com>',
        '"Ann Chase" <ann@chase-photography.example>',
        '"Ted Norton" <support@garage.example>',
        '"Grace Temu" <grace@school.example>',
        '"ann@gmail.com" <ann@gmail.com>',
        '"Apple Tree Nursery" <office@appletree.example>',
        '"Orange County Library" <notices@orange.library.example>',
        '"Über uns" <post@verein.example>',
        '"LNG Services" <a@lng.example>',
        '"Trust Bank" <alerts@trust-bank.example>',
        '"Finance Support" <a@finance.example>',
        '"Online Banking" <a@banking.example>',
        '"Harbour Tracking" <a@tracking.billing.example>',
        '"Иван Петров" <ivan@pochta.example>',
        '"Leeds Nintendo Fan Club" <club@games.example>',
        '"Royal Mail Choir" <secretary@royal-mail-choir.example>',
        '"The Barclays Running Club" <captain@runners.example>',
        '"Ann Lee (Microsoft)" <ann@lee.example>',
        '"Ann Lee" <ann@hotmail.be>',
        '"Harbour Pottery" <orders@harbour-pottery.myshopify.com>',
        'PayPal <service@paypal.de>',
        'Amazon.co.uk <orders@email.amazon.co.uk>',
        'Instagram <no-reply@facebookmail.com>',
    ])('%s', async (from) => {
        expect((await judge(from)).reason).toBeNull();
        expect(await reasonWhenAuthenticated(from)).toBeNull();
    });

    test.each([
        'Netflix <info@netflix.com.br>',
        '"Nintendo Fan Club Leeds" <club@games.example>',
        'Lidl <noreply@dhl.de>',
    ])('once authenticated: %s', async (from) => {
        expect(await reasonWhenAuthenticated(from)).toBeNull();
    });

    test.each(['offers@lufthansa-news.example', '"Account Team" <security@amazon-mail.example>'])(
        "a brand's mailing domain, but only once authenticated: %s",
        async (from) => {
            expect(await reasonWhenAuthenticated(from)).toBeNull();
            expect((await judge(from)).reason).toContain('is not one of its domains');
        },
    );

    test('a different Reply-To alone', async () => {
        expect((await judge('a@shop.example', { headers: ['Reply-To: help@other.example'] })).reason).toBeNull();
    });

    test('mail that another server forwards, which breaks its SPF', async () => {
        const records = { 'lee.example': DENIES_CLIENT, '_dmarc.lee.example': 'v=DMARC1; p=none' };
        expect(await judge('"Ann Lee (Microsoft)" <ann@lee.example>', { records })).toMatchObject({
            report: { spf: 'fail', dmarc: 'fail' },
            reason: null,
        });
    });

    test('mail through a list', async () => {
        const list = { headers: ['List-Id: <devs.lists.example>'], mailFrom: 'bounces@lists.example' };
        const records = { 'lists.example': ALLOWS_CLIENT, '_dmarc.google.com': 'v=DMARC1; p=none' };
        expect((await judge('"GitHub Support via Devs" <devs@lists.example>', { ...list, records })).reason).toBeNull();
        expect((await judge('"Ann Lee" <ann@google.com>', { ...list, records })).reason).toBeNull();
        expect((await judge('"Ann Lee (Microsoft)" <ann@lee.example>', { ...list, records })).reason).toBeNull();
    });
});

describe('authentication', () => {
    const rejecting = { '_dmarc.shop.example': 'v=DMARC1; p=reject' };

    test.each(['reject', 'quarantine'])('failing a policy of %s is junk', async (policy) => {
        const records = { '_dmarc.shop.example': `v=DMARC1; p=${policy}` };
        expect((await judge('a@shop.example', { records })).reason).toContain('shop.example did not send it');
    });

    test('a list does not excuse it, since anyone can run one that passes its own checks', async () => {
        const records = { ...rejecting, 'lists.example': ALLOWS_CLIENT };
        const list = { records, headers: ['List-Id: <devs.lists.example>'], mailFrom: 'bounces@lists.example' };
        expect((await judge('a@shop.example', list)).reason).toContain('shop.example did not send it');
    });

    test('failing a policy of none is junk only for a brand', async () => {
        const records = { '_dmarc.shop.example': 'v=DMARC1; p=none', '_dmarc.paypal.com': 'v=DMARC1; p=none' };
        expect((await judge('a@shop.example', { records })).reason).toBeNull();
        expect((await judge('a@paypal.com', { records })).reason).toContain('PayPal');
    });

    test('aligned SPF is enough, and SPF for another domain is not', async () => {
        const records = { ...rejecting, 'bounce.shop.example': ALLOWS_CLIENT, 'other.example': ALLOWS_CLIENT };
        expect((await judge('a@shop.example', { records, mailFrom: 'b@bounce.shop.example' })).reason).toBeNull();
        expect((await judge('a@shop.example', { records, mailFrom: 'b@other.example' })).reason).not.toBeNull();
    });

    test('aligned DKIM is enough, until the body is changed', async () => {
        const keys = generateKeyPairSync('rsa', { modulusLength: 1024 });
        const publicKey = keys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
        const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
        const records = { ...rejecting, 'shop.example': DENIES_CLIENT, 's._domainkey.shop.example': `p=${publicKey}` };
        const message = messageFrom('a@shop.example');
        const signatureData = [{ signingDomain: 'shop.example', selector: 's', privateKey }];
        const signed = (await dkimSign(message, { signatureData })).signatures + message;

        expect(await judgeRaw(signed, 'a@shop.example', records)).toMatchObject({
            report: { spf: 'fail', dkim: 'pass', dmarc: 'pass', isAligned: true },
            reason: null,
        });
        expect(await judgeRaw(`${signed}More.\r\n`, 'a@shop.example', records)).toMatchObject({
            report: { dkim: 'fail', dmarc: 'fail', isAligned: false },
            reason: expect.stringContaining('did not send it'),
        });
    });

    test('a DNS error is no failure, and asks for another try', async () => {
        const records = { '_dmarc.paypal.com': 'v=DMARC1; p=reject', 'paypal.com': DNS_ERROR };
        expect(await judge('PayPal <service@paypal.com>', { records })).toMatchObject({
            report: { dmarc: 'temperror', isInconclusive: true },
            reason: null,
        });
    });

    test('a second From header cannot borrow the first one’s pass', async () => {
        const { report, reason } = await judge('PayPal <service@paypal.com>', {
            records: { 'mailer.example': ALLOWS_CLIENT },
            headers: ['From: a@mailer.example'],
            mailFrom: 'a@mailer.example',
        });
        expect(report.isAligned).toBe(false);
        expect(reason).toContain('more than one sender');
    });

    test.each(['ann@mail.test', 'ann@MAIL.test', 'ann@help.mail.test'])('nobody outside can be %s', async (from) => {
        expect((await judge(from)).reason).toContain('an address at mail.test');
    });
});
