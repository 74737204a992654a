import { changeAccount, readUser } from '@/accounts/users';
import { accountChangeSchema } from '@pfmail/common/accounts';
import { checked, mailboxOf, type Routes } from '../requests';

export const accountRoutes: Routes = (app) => {
    app.get('/me', (request) => readUser(mailboxOf(request)));

    app.patch('/me', async (request) => {
        await changeAccount(mailboxOf(request), checked(accountChangeSchema, request.body));
        return readUser(mailboxOf(request));
    });
};
