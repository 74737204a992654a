import { suggestChanges } from '@/assistant/suggestions';
import { suggestSchema } from '@pfmail/common/assistant';
import { checked, limitedPerMailbox, mailboxOf, wholeList, type Routes } from '../requests';

const CALLS_A_MINUTE = 30;

export const assistantRoutes: Routes = (app) => {
    app.post('/assistant/suggest', limitedPerMailbox(CALLS_A_MINUTE), async (request) =>
        wholeList(await suggestChanges(mailboxOf(request), checked(suggestSchema, request.body).text)),
    );
};
