import { readVacation, saveVacation } from '@/vacation/vacation';
import { vacationSchema } from '@pfmail/common/vacation';
import { checked, mailboxOf, type Routes } from '../requests';

export const vacationRoutes: Routes = (app) => {
    app.get('/vacation', (request) => readVacation(mailboxOf(request)));

    app.put('/vacation', (request) => saveVacation(mailboxOf(request), checked(vacationSchema, request.body)));
};
