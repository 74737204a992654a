import { termsOf, type Terms } from '@pfmail/common/search-terms';
import type { ParsedMail } from './parse';
import type { Reading } from './reading';
import type { SanitisedBody } from './sanitising/sanitise';
import { readStyles } from './sanitising/styles';
import { visibleText } from './sanitising/visible-text';

/** A plain part shorter than this may say no more than "open this in a browser". */
const STUB_LENGTH = 300;

/** What search can find a message by. */
export function readTerms(
    { email, html }: ParsedMail,
    { heading, body, parts }: Pick<Reading, 'heading' | 'parts'> & { body: SanitisedBody },
): Terms {
    const recipients = [email.to, email.cc, email.bcc].flatMap((field) => field ?? []);
    const people = recipients.flatMap((recipient) => [recipient, ...(recipient.group ?? [])]);
    const files = parts.filter((part) => !part.isInline);
    const mayBeStub = body.text === email.text && body.text.length < STUB_LENGTH;
    const texts = [
        heading.subject,
        people.map(({ name, address = '' }) => `${name} ${address}`).join(' '),
        files.map((file) => file.filename).join(' '),
        body.text,
        html && mayBeStub ? visibleText(html, readStyles(html)) : '',
    ];
    return termsOf(texts, `${heading.fromName} ${heading.from}`);
}
