/** Raw bytes in, facts out. A step that throws is noted and left out, so every message can still be delivered. */
import { authenticate, type DnsResolver } from './authenticate';
import { categoryOf } from './category';
import { extractFindings } from './extraction/extract';
import type { Findings } from './extraction/findings';
import { readHeading } from './heading';
import { packBody } from './packed-body';
import { lacksItsParts, parseMail, type ParsedMail } from './parse';
import { readParts } from './parts';
import type { Reading, ReadingTask } from './reading';
import { sanitiseBody } from './sanitising/sanitise';
import { snippetOf } from './snippet';
import { readTerms } from './terms';

const MAX_PLAIN_HEADER = 64 * 1024;
const MAX_PLAIN_BODY = 256 * 1024;

const NO_FINDINGS: Findings = { actionItems: [], bookings: [], updates: [] };

const NOTHING_CHECKED = {
    authentication: null,
    findings: NO_FINDINGS,
    failures: [],
};

/** Runs the part of a reading that only computes. The checks before it mostly wait for DNS. */
export type Turn = (compute: () => Promise<Reading>) => Promise<Reading>;

export async function readMessage(
    { raw, receivedAt, smtp, depth }: ReadingTask,
    resolve: DnsResolver,
    inTurn: Turn = (compute) => compute(),
): Promise<Reading> {
    const failures: Reading['failures'] = [];
    async function attempt<Result>(step: string, run: () => Result | Promise<Result>): Promise<Result | undefined> {
        try {
            return await run();
        } catch (error) {
            failures.push({ step, error });
        }
    }

    const bytes = Buffer.from(raw.buffer, raw.byteOffset, raw.byteLength);
    const authentication = smtp && (await attempt('authenticate', () => authenticate(bytes, smtp, resolve)));
    return inTurn(async () => {
        const mail = depth === 'plain' ? undefined : await attempt('parse', () => parseMail(bytes));
        const isReadable = mail && !lacksItsParts(mail, bytes);
        const content = isReadable ? await attempt('sanitise', () => readContent(mail)) : undefined;
        const onFailure = (error: unknown): void => void failures.push({ step: 'extract', error });
        const findings =
            mail && !depth
                ? await attempt('extract', () => extractFindings(mail, new Date(receivedAt), onFailure))
                : undefined;
        const hasCards = findings && findings.actionItems.length + findings.bookings.length > 0;
        return {
            ...(content ?? (await readPlainly(bytes))),
            // Mail with a card keeps a row of its own.
            ...(hasCards && { category: 'none' }),
            authentication: authentication ?? null,
            findings: findings ?? NO_FINDINGS,
            failures,
        };
    });
}

function readContent(mail: ParsedMail): Omit<Reading, keyof typeof NOTHING_CHECKED> {
    const body = sanitiseBody(mail);
    const content = { heading: readHeading(mail), body, parts: readParts(mail, body.pictures) };
    return {
        ...content,
        body: packBody(body),
        pictures: body.pictures,
        snippet: snippetOf(body.text),
        terms: readTerms(mail, content),
        category: categoryOf(mail, content.heading),
    };
}

/** Mail that we wrote ourselves needs no checks, and gives no cards. */
export async function readOwnMessage(raw: Uint8Array): Promise<Reading> {
    return { ...readContent(await parseMail(raw)), ...NOTHING_CHECKED };
}

/** The last resort, in bounded time: the headers, the start of the body as it stands, and the original attached. */
async function readPlainly(raw: Uint8Array): Promise<Reading> {
    const source = Buffer.from(raw.subarray(0, MAX_PLAIN_HEADER + MAX_PLAIN_BODY));
    const blankLine = source.toString('latin1', 0, MAX_PLAIN_HEADER).search(/\n\r?\n/);
    const headerEnd = blankLine < 0 ? MAX_PLAIN_HEADER : blankLine;
    const { email } = await parseMail(source.subarray(0, headerEnd));
    const text = source.toString('utf8', headerEnd).trim();
    return {
        ...readContent({ email: { ...email, text, html: undefined, attachments: [] }, html: undefined }),
        parts: [{ filename: 'original.eml', mime: 'message/rfc822', contentId: null, isInline: false, bytes: raw }],
        ...NOTHING_CHECKED,
    };
}
