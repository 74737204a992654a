/** What the companion apps read, with a session of the same account. */
import { requireCompanion } from '@/companions/links';
import { mailboxOf, wholeList, type Routes } from '../requests';

const LISTS = { calendar: 'linkCalendar', notes: 'linkNotes', documents: 'linkDocs' } as const;

export const companionRoutes: Routes = (app) => {
    for (const [name, link] of Object.entries(LISTS)) {
        app.get(`/companions/${name}`, async (request) => {
            const mailbox = mailboxOf(request);
            return wholeList<object>(await (await requireCompanion(mailbox, link)).list(mailbox));
        });
    }
};
