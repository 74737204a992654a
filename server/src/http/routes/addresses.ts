import { changeAddress, claimAddress, listAddresses } from '@/addresses/addresses';
import { checkAddress } from '@/addresses/availability';
import { addressChangeSchema, addressClaimSchema, addressQuerySchema } from '@pfmail/common/addresses';
import { checked, idOf, limitedPerMailbox, mailboxOf, wholeList, type Routes } from '../requests';

/** The app asks at most four times a second, so no typing can reach this. A claim also tells what is taken. */
const limited = limitedPerMailbox(300);

export const addressRoutes: Routes = (app) => {
    app.get('/addresses', async (request) => wholeList(await listAddresses(mailboxOf(request))));

    app.get('/addresses/check', limited, (request) =>
        checkAddress(mailboxOf(request), checked(addressQuerySchema, request.query)),
    );

    app.post('/addresses', limited, (request) =>
        claimAddress(mailboxOf(request), checked(addressClaimSchema, request.body)),
    );

    app.patch('/addresses/:id', (request) =>
        changeAddress(mailboxOf(request), idOf(request), checked(addressChangeSchema, request.body)),
    );
};
