import PostalMime, { type Email } from 'postal-mime';
import { parseHtml, type HtmlTree } from './html-tree';
import { clipLongBodies } from './long-bodies';
import { decodeSplitWords } from './split-words';
import { repairWindows1252 } from './windows-1252';

repairWindows1252();

/** A message parsed once, for every reading step to share. No step may change it. */
export interface ParsedMail {
    email: Email;
    html: HtmlTree | undefined;
}

const MIME_LIMITS = { maxNestingDepth: 50, maxPartCount: 1000 };

const [CR, LF] = [0x0d, 0x0a];

export async function parseMail(raw: Uint8Array): Promise<ParsedMail> {
    // Old Mac programs saved messages with a bare CR after each line.
    const lines = raw.includes(LF) ? raw : raw.map((byte) => (byte === CR ? LF : byte));
    const email = clipLongBodies(await PostalMime.parse(lines, { forceRfc822Attachments: true, ...MIME_LIMITS }));
    const mail = { email, html: email.html ? parseHtml(email.html) : undefined };
    if (email.subject?.includes('\ufffd')) email.subject = decodeSplitWords(headerOf(mail, 'subject') ?? '');
    return mail;
}

/** It announces parts and has no boundary line, so the parser drops its whole body as a preamble. */
export function lacksItsParts(mail: ParsedMail, raw: Buffer): boolean {
    return /^multipart\//i.test(headerOf(mail, 'content-type') ?? '') && !raw.includes('\n--');
}

export function headerOf({ email }: ParsedMail, lowerCaseName: string): string | undefined {
    return email.headers.find((header) => header.key === lowerCaseName)?.value;
}
