/** A body takes up to a hundred times its size in memory, here and on the phone. Past a limit its start is shown, and the whole attached. */
import type { Attachment, Email } from 'postal-mime';

export const MAX_BODY_LENGTH = 1_000_000;

/** A picture inside the HTML is long, but costs little. */
const EMBEDDED_PICTURE = /;base64,[a-z0-9+/=\r\n]+/gi;

export function clipLongBodies(email: Email): Email {
    const { text = '', html = '' } = email;
    if (text.length > MAX_BODY_LENGTH) {
        email.text = text.slice(0, MAX_BODY_LENGTH);
        email.attachments.push(attached('whole-message.txt', 'text/plain', text));
    }
    if (html.length > MAX_BODY_LENGTH && html.replace(EMBEDDED_PICTURE, '').length > MAX_BODY_LENGTH) {
        email.html = html.slice(0, MAX_BODY_LENGTH);
        email.attachments.push(attached('whole-message.html', 'text/html', html));
    }
    return email;
}

function attached(filename: string, mimeType: string, body: string): Attachment {
    return { filename, mimeType, disposition: 'attachment', content: new TextEncoder().encode(body) };
}
