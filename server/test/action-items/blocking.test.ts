import { expect, test } from 'vitest';
import { billMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';

test('blocking a sender hides the cards that they already have, until they are unblocked', async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    await server.deliver(ann, billMail('2027-03-13'));
    const { id } = await ann.post('/blocked-senders', { address: 'Bills@riverside.example' });
    expect((await ann.get('/action-items')).items).toEqual([]);
    await ann.delete(`/blocked-senders/${id}`);
    expect((await ann.get('/action-items')).items).toHaveLength(1);
});
