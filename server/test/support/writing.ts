import { randomUUID } from 'node:crypto';
import type { TestUser } from './client';
import { serverWithAnn } from './fixtures';
import type { TestServerOptions } from './server';

/** Two users, a new send from one to the other, and a way to let time pass. */
export async function annAndBob(options?: TestServerOptions) {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z', ...options });
    const bob = await server.newUser('bob.ray');
    const mail = (fields = {}) => ({ id: randomUUID(), to: [bob.email], subject: 'Lunch', text: 'At one?', ...fields });
    async function wait(ms: number) {
        await server.advanceClock(ms);
        await server.settle();
    }
    return { server, ann, bob, mail, wait };
}

export async function openNewest(user: TestUser) {
    return user.get(`/messages/${(await user.list())[0].id}`);
}

export function fileForm(
    filename: string,
    content: string | Uint8Array<ArrayBuffer>,
    type = 'text/plain',
    fields = {},
) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    form.append('file', new Blob([content], { type }), filename);
    return form;
}
