/** The only way to a companion app. A link is off until the user turns it on, and then nothing is called. */
import { readProfile } from '@/accounts/users';
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { MAX_COMPANION_ITEMS, type CompanionLink } from '@pfmail/common/companions';
import type { Companions } from './companions';

const APP_NAMES: Record<CompanionLink, string> = {
    linkCalendar: 'calendar',
    linkNotes: 'notes',
    linkDocs: 'documents',
};

export async function linkedCompanion<Link extends CompanionLink>(
    mailbox: Mailbox,
    link: Link,
): Promise<Companions[Link] | undefined> {
    const { settings } = await readProfile(mailbox);
    return settings[link] ? mailbox.companions[link] : undefined;
}

export async function requireCompanion<Link extends CompanionLink>(
    mailbox: Mailbox,
    link: Link,
): Promise<Companions[Link]> {
    const companion = await linkedCompanion(mailbox, link);
    if (companion) return companion;
    throw new Refusal(403, 'link_off', `Turn on the ${APP_NAMES[link]} link in Settings first.`);
}

export function requireRoomAmong(items: unknown[], what: 'tasks' | 'documents'): void {
    if (items.length < MAX_COMPANION_ITEMS) return;
    throw new Refusal(409, 'too_many', `A mailbox has at most ${MAX_COMPANION_ITEMS} ${what}.`);
}

/** The address that opens a message in the app. */
export function linkToMessage({ publicOrigin }: Mailbox, messageId: string): string {
    return `${publicOrigin()}/app/message/${messageId}`;
}
