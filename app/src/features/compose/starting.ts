/** What the Compose form starts from: nothing, a draft, or a message to answer or forward. */
import { t } from 'i18next';
import type { ComposeSource } from '@/routes';
import { isUnreachable } from '@/services/api';
import { newId } from '@/services/ids';
import { useAddressStore } from '@/stores/useAddressStore';
import { unsavedDraft, type Draft } from '@/stores/useDraftStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { Address } from '@pfmail/common/addresses';
import type { Message } from '@pfmail/common/messages';
import { distinctEmails } from '@pfmail/common/sending';
import { signatureOf } from './signature';

const prefixed = (prefix: string, subject: string): string =>
    subject.toLowerCase().startsWith(prefix.toLowerCase()) ? subject : `${prefix} ${subject}`.trim();

/** Whom Reply goes to, and whom Reply all adds. Answering one's own mail writes to its recipients again. */
export function replyRecipients(message: Message, addresses: Address[]): Pick<Draft, 'to' | 'cc'> {
    const author = message.replyTo.length > 0 ? message.replyTo : [message.from].filter(Boolean);
    const to = distinctEmails(message.isOutgoing ? message.to : author);
    const covered = new Set([...to, ...addresses.map(({ email }) => email)].map((email) => email.toLowerCase()));
    const others = distinctEmails([...message.to, ...message.cc]);
    return { to, cc: others.filter((email) => !covered.has(email.toLowerCase())) };
}

function blankDraft(addresses: Address[], addressId?: string | null): Draft {
    const address = addresses.find(({ id }) => id === addressId) ?? addresses.find(({ isDefault }) => isDefault);
    return {
        id: newId(),
        changedAt: new Date().toISOString(),
        addressId: address?.id ?? '',
        to: [],
        cc: [],
        bcc: [],
        subject: '',
        text: signatureOf(address),
        attachments: [],
    };
}

function draftFrom(message: Message, { mode, sendAt }: ComposeSource, addresses: Address[]): Draft {
    const { id, from, fromName, to, cc, bcc, subject, text, attachments, inlinePictures = [] } = message;
    const blank = blankDraft(addresses, message.addressId);
    if (mode === 'draft') return { ...blank, id, to, cc, bcc, subject, text, attachments, sendAt };

    const sender = fromName ? `${fromName} <${from}>` : from;
    const date = new Date(message.receivedAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
    if (mode === 'forward') {
        const heading = t('compose.forwarded', { sender, date, subject, to: to.join(', ') });
        const forwarded = `${blank.text}\n\n${heading}\n\n${text.trimEnd()}`;
        const files = [...attachments, ...inlinePictures];
        return { ...blank, replyToId: id, subject: prefixed('Fwd:', subject), text: forwarded, attachments: files };
    }
    const recipients = replyRecipients(message, addresses);
    const quoted = text
        .trimEnd()
        .split(/\r?\n/)
        .map((line) => `> ${line}`);
    return {
        ...blank,
        replyToId: id,
        to: recipients.to,
        cc: mode === 'replyAll' ? recipients.cc : [],
        subject: prefixed('Re:', subject),
        text: `${blank.text}\n\n${t('compose.wrote', { sender, date })}\n${quoted.join('\n')}`,
    };
}

/** A draft may have been changed on another device, so its cached copy serves only offline. */
async function sourceMessage({ id, mode }: ComposeSource): Promise<Message | undefined> {
    const cached = (): Message | undefined => useMessageStore.getState().opened.find((message) => message.id === id);
    try {
        if (mode === 'draft' || !cached()) await useMessageStore.getState().open(id);
    } catch (error) {
        if (!isUnreachable(error) || !cached()) throw error;
    }
    return cached();
}

export async function startingDraft(source?: ComposeSource): Promise<Draft> {
    const unsaved = source?.mode === 'draft' && unsavedDraft(source.id);
    if (unsaved) return unsaved;
    if (useAddressStore.getState().addresses.length === 0) await useAddressStore.getState().load();
    const message = source && (await sourceMessage(source));
    const { addresses } = useAddressStore.getState();
    return source && message ? draftFrom(message, source, addresses) : blankDraft(addresses);
}
