import { object, string } from 'yup';
import { claimAddress, listAddresses } from '@/addresses/addresses';
import { findRecipient } from '@/addresses/recipients';
import type { AddressCheck } from '@pfmail/common/addresses';
import { checked, mailboxOf, wholeList, type Routes } from '../requests';

const claimSchema = object({
    local: string()
        .required()
        .matches(/^[a-z0-9.-]{3,30}$/),
    displayName: string().max(100),
    signature: string().max(2000),
});

export const addressRoutes: Routes = (app, { config }) => {
    app.get('/addresses', async (request) => wholeList(await listAddresses(mailboxOf(request))));

    app.get('/addresses/check', async (request): Promise<AddressCheck> => {
        const { local } = checked(claimSchema, request.query);
        return {
            available: !(await findRecipient(mailboxOf(request), `${local}@${config.mailDomain}`)),
            suggestions: [],
        };
    });

    app.post('/addresses', (request) => claimAddress(mailboxOf(request), checked(claimSchema, request.body)));
};
