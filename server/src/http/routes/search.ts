import { searchMessages } from '@/search/search';
import { searchSchema } from '@pfmail/common/search';
import { checked, mailboxOf, type Routes } from '../requests';

export const searchRoutes: Routes = (app) => {
    app.get('/search', (request) => {
        const { q, cursor } = checked(searchSchema, request.query);
        return searchMessages(mailboxOf(request), q, cursor);
    });
};
