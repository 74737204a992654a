import type { Document } from 'domhandler';
import { parseDocument } from 'htmlparser2';
import PostalMime, { type Email } from 'postal-mime';

/** A message parsed once, for every reading step to share. No step may change it. */
export interface ParsedMail {
    email: Email;
    html: Document | undefined;
}

export async function parseMail(raw: Uint8Array): Promise<ParsedMail> {
    const email = await PostalMime.parse(raw, { forceRfc822Attachments: true, maxNestingDepth: 50 });
    return { email, html: email.html ? parseDocument(email.html) : undefined };
}

export function headerOf({ email }: ParsedMail, lowerCaseName: string): string | undefined {
    return email.headers.find((header) => header.key === lowerCaseName)?.value;
}
