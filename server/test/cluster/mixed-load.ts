/** Clients that keep a server busy until it dies, and the record of what it promised them. */
import { randomUUID } from 'node:crypto';
import type { TestUser } from '../support/client';
import { sendOverSmtp } from '../support/smtp';
import { largeMail } from '../support/stores';

export const OUTSIDER = 'tom@okafor.example';

interface Send {
    sender: TestUser;
    /** Its subject is its id. */
    request: { id: string; subject: string; to: string[]; text: string; undoSeconds: number };
    isAnswered: boolean;
    undo?: 'asked' | 'granted' | 'too late';
}

export function newLedger() {
    return {
        /** By subject: whether the 250 came. */
        offered: new Map<string, boolean>(),
        sends: [] as Send[],
        /** By id: the state that the last move was answered with. */
        moved: new Map<string, string>(),
    };
}

export type Ledger = ReturnType<typeof newLedger>;

/** Each function does one thing. Ann receives and moves mail; `sender` writes to her and to an outsider. */
export function clientsOf(ledger: Ledger, smtpPort: number, ann: TestUser, sender: TestUser) {
    async function offer() {
        const subject = randomUUID();
        const mail = ledger.offered.size % 8 === 0 ? largeMail(subject) : { subject, text: 'Hello.' };
        ledger.offered.set(subject, false);
        await sendOverSmtp(smtpPort, { ...mail, to: ann.email });
        ledger.offered.set(subject, true);
    }

    async function send(undoSeconds: number) {
        const id = randomUUID();
        const request = { id, subject: id, to: [ann.email, OUTSIDER], text: 'At one?', undoSeconds };
        const sent: Send = { sender, request, isAnswered: false };
        ledger.sends.push(sent);
        await sender.post('/messages/send', request);
        sent.isAnswered = true;
        return sent;
    }

    async function sendAndUndo() {
        const sent = await send(ledger.sends.length % 2 === 0 ? 1 : 30);
        sent.undo = 'asked';
        const { status } = await sender.call('POST', `/messages/${sent.request.id}/cancel`);
        if (status !== 200 && status !== 409) throw new Error(`Undo was answered with ${status}`);
        sent.undo = status === 200 ? 'granted' : 'too late';
    }

    async function move() {
        const [from, state] = ledger.offered.size % 3 === 0 ? ['archived', 'inbox'] : ['inbox', 'archived'];
        const [newest] = (await ann.get(`/messages?folder=${from}`)).items;
        if (!newest) return;
        ledger.moved.delete(newest.id);
        await ann.patch(`/messages/${newest.id}`, { state });
        ledger.moved.set(newest.id, state);
    }

    return [offer, offer, () => send(ledger.sends.length % 2), sendAndUndo, move];
}
