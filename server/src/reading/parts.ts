import type { Attachment } from 'postal-mime';
import { oneLine } from './heading';
import type { ParsedMail } from './parse';

/** An attached file, an attached message, or a picture that the body shows. */
export interface Part {
    filename: string;
    mime: string;
    /** Without its angle brackets, as a `cid:` URL names it (RFC 2392). */
    contentId: string | null;
    /** The body shows it, so it is not listed as an attachment. */
    isInline: boolean;
    bytes: Uint8Array;
}

const UNNAMED: Record<string, string> = { 'message/rfc822': 'message.eml', 'text/calendar': 'invitation.ics' };

export function readParts({ email }: ParsedMail, pictures: string[]): Part[] {
    const shown = new Set(pictures);
    return email.attachments.map((attachment) => {
        const contentId = attachment.contentId?.replace(/^<|>$/g, '') ?? null;
        return {
            filename: safeFilename(attachment.filename) || nameFromType(attachment),
            mime: safeMime(attachment.mimeType),
            contentId,
            isInline: attachment.mimeType.startsWith('image/') && shown.has(`cid:${contentId}`),
            bytes: new Uint8Array(attachment.content as ArrayBuffer),
        };
    });
}

/** A name that is safe to save a file under: no folders, and short enough, with its extension kept. */
export function safeFilename(name: string | null | undefined): string {
    return oneLine(name).replace(/[/\\]/g, '_').slice(-200).replace(/^\.+/, '');
}

export function safeMime(type: string): string {
    return /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/.test(type) ? type.toLowerCase() : 'application/octet-stream';
}

function nameFromType({ mimeType }: Attachment): string {
    const extension = /^(?:image|audio|video|application)\/(\w{2,4})$/.exec(mimeType)?.[1];
    return UNNAMED[mimeType] ?? (extension ? `attachment.${extension}` : 'attachment');
}
