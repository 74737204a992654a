import { boolean, object } from 'yup';
import { answerInvitation } from '@/action-items/answering';
import { changeActionItem } from '@/action-items/changes';
import { listActionItems } from '@/action-items/queries';
import { actionItemChangeSchema, rsvpSchema } from '@pfmail/common/action-items';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

const listSchema = object({ all: boolean().default(false) });

export const actionItemRoutes: Routes = (app) => {
    app.get('/action-items', async (request) =>
        wholeList(await listActionItems(mailboxOf(request), checked(listSchema, request.query).all)),
    );

    app.patch('/action-items/:id', (request) =>
        changeActionItem(mailboxOf(request), idOf(request), checked(actionItemChangeSchema, request.body)),
    );

    app.post('/action-items/:id/rsvp', (request) =>
        answerInvitation(mailboxOf(request), idOf(request), checked(rsvpSchema, request.body).rsvp),
    );
};
