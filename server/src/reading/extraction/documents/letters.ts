/** Opens a message into letters: its own, and one for each message forwarded in it or attached to it. */
import type { Attachment } from 'postal-mime';
import { addDays, DAY_MS, daysBetween, MINUTE_MS } from '@pfmail/common/time';
import { headerOf, type ParsedMail, parseMail } from '../../parse';
import { readMarkup } from '../markup/items';
import { dateContextOf } from '../text/date-context';
import { findDays } from '../text/dates';
import { type Forward, isReply, splitOffForward } from './forwards';
import { layOutHtml } from './html';
import type { Letter, Sheet } from './letter';
import { readPdf } from './pdf';
import { layOutPlainText } from './plain-text';
import { type DraftRow, tidy } from './rows';

const MAX_FORWARD_DEPTH = 3;
const MAX_FORWARD_AGE_DAYS = 360;
/** Attached messages and PDFs that are opened, in a message and all that is inside it. */
const MAX_OPENED_FILES = 6;
const MAX_PDF_BYTES = 10_000_000;
const MAX_XML_BYTES = 2_000_000;
const MAX_XML_FILES = 6;
/** Some senders label a calendar as plain text. One further down a body is only being talked about. */
const STARTS_CALENDAR = /^\s*BEGIN:VCALENDAR\s/i;
const LIST_HEADERS = ['list-id', 'mailing-list', 'x-mailing-list', 'x-beenthere'];

export type FailureListener = (error: unknown) => void;

type Heading = Pick<Letter, 'from' | 'subject' | 'writtenAt' | 'writtenOn' | 'isForwarded' | 'isBulk' | 'isListPost'>;
type Body = Omit<Sheet, 'rows'> & { rows: DraftRow[] };

interface Opening {
    filesLeft: number;
    onFailure: FailureListener;
}

const decoder = new TextDecoder();

function bytesOf({ content }: Attachment): Uint8Array {
    return typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
}

/** Senders often label every file application/octet-stream, so the name counts too. */
function isOfType({ mimeType, filename }: Attachment, subtype: string, extension: string): boolean {
    return mimeType.endsWith(`/${subtype}`) || (filename?.toLowerCase().endsWith(extension) ?? false);
}

/** Newsletters have a List-Id too, but no tag in the subject, no owner and no address to post to. */
function isListPost(mail: ParsedMail): boolean {
    if (/mailto:/i.test(headerOf(mail, 'list-post') ?? '')) return true;
    if (/\bowner-[^@]{1,64}@/i.test(headerOf(mail, 'sender') ?? '')) return true;
    const isFromList = LIST_HEADERS.some((name) => headerOf(mail, name) !== undefined);
    return isFromList && /^(?:\w{1,3}: ?)*\[/.test(mail.email.subject ?? '');
}

function headingOf(mail: ParsedMail, receivedAt: Date, isForwarded: boolean): Heading {
    const { from, subject, date } = mail.email;
    const writtenAt = new Date(Date.parse(date ?? '') || receivedAt);
    const [, sign = '', hours = 0, minutes = 0] = /\s([+-])(\d\d)(\d\d)\b/.exec(headerOf(mail, 'date') ?? '') ?? [];
    const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    return {
        from: { address: from?.address?.toLowerCase() ?? '', name: tidy(from?.name ?? '') },
        subject: tidy(subject ?? ''),
        writtenAt,
        writtenOn: new Date(writtenAt.getTime() + offset * MINUTE_MS).toISOString().slice(0, 10),
        isForwarded,
        isBulk:
            (headerOf(mail, 'list-id') ?? headerOf(mail, 'list-unsubscribe')) !== undefined ||
            /bulk|list/i.test(headerOf(mail, 'precedence') ?? ''),
        isListPost: isListPost(mail),
    };
}

/** The copied date is in the forwarder's language and has no zone, so only its day is taken. */
function forwardedHeading({ from, subject, date }: Forward, outer: Letter): Heading {
    const context = { ...dateContextOf({ ...outer }), lookBackDays: MAX_FORWARD_AGE_DAYS };
    const days = (['day-first', 'month-first'] as const)
        .flatMap((order) => findDays(date, { ...context, order }).filter((found) => found.form !== 'relative'))
        .map((found) => found.day);
    // Of the two readings of 03/04, a message is the latest that is not after its own forwarding.
    const writtenOn =
        days
            .filter((day) => day <= addDays(outer.writtenOn, 1))
            .sort()
            .at(-1) ?? outer.writtenOn;
    const writtenAt = new Date(outer.writtenAt.getTime() - daysBetween(writtenOn, outer.writtenOn) * DAY_MS);
    return { from, subject, writtenAt, writtenOn, isForwarded: true, isBulk: false };
}

/** The letter that these bodies make, then those forwarded inline, outermost first. */
function lettersOfBodies(heading: Heading, bodies: Body[], depth: number): Letter[] {
    const parts = bodies.map((body) => ({ body, ...splitOffForward(body.rows, heading.subject) }));
    const forward = parts.find((part) => part.forward)?.forward;
    // Both bodies hold the forward. One in which it cannot be told apart would be read against the wrong date.
    const sheets = parts
        .filter((part) => !forward || part.forward)
        .map(({ body, own }) => ({ ...body, rows: own, links: forward ? [] : body.links }));
    const letter: Letter = { ...heading, sheets, markup: [], calendars: [], xmlFiles: [] };
    if (!forward || depth >= MAX_FORWARD_DEPTH) return [letter];
    const inner = parts.flatMap((part) => (part.forward ? [{ ...part.body, rows: part.forward.rows }] : []));
    return [letter, ...lettersOfBodies(forwardedHeading(forward, letter), inner, depth + 1)];
}

function addXml(letter: Letter, bytes: Uint8Array): void {
    if (bytes.length <= MAX_XML_BYTES && letter.xmlFiles.length < MAX_XML_FILES)
        letter.xmlFiles.push(decoder.decode(bytes));
}

/** Adds what a file holds to the letter. An attached message gives letters of its own. */
async function openFile(file: Attachment, letter: Letter, opening: Opening): Promise<Letter[]> {
    if (isOfType(file, 'calendar', '.ics') || file.mimeType === 'application/ics') {
        // Some senders name the method only in the part's Content-Type. One in the text comes first, and so wins.
        const text = decoder.decode(bytesOf(file)) + (file.method ? `\nEND:VCALENDAR\nMETHOD:${file.method}` : '');
        if (!letter.calendars.includes(text)) letter.calendars.push(text);
    } else if (isOfType(file, 'xml', '.xml')) {
        addXml(letter, bytesOf(file));
    } else if (isOfType(file, 'rfc822', '.eml') && opening.filesLeft-- > 0) {
        const mail = await parseMail(bytesOf(file));
        return open(mail, headingOf(mail, letter.writtenAt, true), opening);
    } else if (isOfType(file, 'pdf', '.pdf') && bytesOf(file).length <= MAX_PDF_BYTES && opening.filesLeft-- > 0) {
        const { sheet, xmlFiles } = await readPdf(bytesOf(file));
        letter.sheets.push(sheet);
        for (const xml of xmlFiles) addXml(letter, xml);
    }
    return [];
}

async function open(mail: ParsedMail, heading: Heading, opening: Opening): Promise<Letter[]> {
    const { html, email } = mail;
    const bodies: Body[] = [];
    if (html) bodies.push({ source: 'html', ...layOutHtml(html) });
    const isCalendar = STARTS_CALENDAR.test(email.text ?? '');
    if (email.text && !isCalendar) bodies.push({ source: 'text', ...layOutPlainText(email.text) });
    const letters = lettersOfBodies(heading, bodies, 0);

    // A forward carries the markup and files of the message that it forwards.
    const innermost = letters.at(-1) as Letter;
    if (email.text && isCalendar) innermost.calendars.push(email.text);
    try {
        if (!isReply(innermost.subject)) innermost.markup = readMarkup(mail);
    } catch (error) {
        opening.onFailure(error);
    }
    // A bounce returns the user's own message, which is no news to them.
    if (/^multipart\/report/i.test(headerOf(mail, 'content-type') ?? '')) return letters;
    for (const file of email.attachments) {
        try {
            letters.push(...(await openFile(file, innermost, opening)));
        } catch (error) {
            opening.onFailure(error);
        }
    }
    return letters;
}

/** A forward repeats the subject of what it forwards, where "today" meant another day. */
function withOwnSubject(letter: Letter, index: number, letters: Letter[]): Letter {
    const isBorrowed = letters.slice(index + 1).some(({ subject }) => subject && letter.subject.includes(subject));
    return isBorrowed ? { ...letter, subject: '' } : letter;
}

export async function lettersOf(mail: ParsedMail, receivedAt: Date, onFailure: FailureListener): Promise<Letter[]> {
    const letters = await open(mail, headingOf(mail, receivedAt, false), { filesLeft: MAX_OPENED_FILES, onFailure });
    return letters.map(withOwnSubject);
}
