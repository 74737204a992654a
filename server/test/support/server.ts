/** The real server in this process, on loopback, with a clock and DNS that the test controls. It does not need Vitest. */
import { readMessage } from '@/reading/read-message';
import { readConfig } from '@/runtime/config';
import { recordsResolver, type DnsRecords } from '@/runtime/dns';
import { createLog } from '@/runtime/log';
import { mergePostings } from '@/search/postings';
import type { Overrides } from '@/startup/open-services';
import { startServer } from '@/startup/start-server';
import { apiClient, newUser, signIn, type TestUser } from './client';
import { newInstallation } from './settings';
import { sendOverSmtp, type Mail } from './smtp';

export interface TestServerOptions {
    env?: Record<string, string | undefined>;
    /** Where the clock starts. It stands still until it is moved. */
    now?: string | number;
    overrides?: Overrides;
    webRoot?: string;
}

export async function startTestServer({ now = Date.now(), overrides, webRoot, ...options }: TestServerOptions = {}) {
    const env = { ...(await newInstallation()), ...options.env };
    let time = new Date(now).getTime();
    const clock = { now: () => time };
    const dns: DnsRecords = {};
    const logLines: string[] = [];
    const start = (ports = {}) =>
        startServer(
            { ...readConfig(env), ...ports },
            {
                clock,
                log: createLog('debug', { write: (line) => logLines.push(line) }),
                read: (task) => readMessage(task, recordsResolver(dns)),
                mergePostings: async (merge) => mergePostings(merge),
                ...overrides,
            },
            webRoot,
        );

    let running = await start();
    const url = () => `http://127.0.0.1:${running.port}`;

    async function moveClockTo(instant: string | number) {
        time = new Date(instant).getTime();
        await running.settle();
    }

    /** Sends over SMTP, and waits for delivery and for the jobs that it causes. */
    async function sendMail(mail: Mail) {
        await sendOverSmtp(running.smtpPort, { date: new Date(time), ...mail });
        await running.settle();
    }

    return {
        env,
        dns,
        logLines,
        clock,
        get url() {
            return url();
        },
        get running() {
            return running;
        },
        anonymous: apiClient(url),
        signIn: (person?: string, timeZone?: string) => signIn(url, person, timeZone),
        newUser: (local: string, timeZone?: string) => newUser(url, local, timeZone),
        sendMail,
        /** Sends mail to a user, and opens it in whichever list it landed. */
        async deliver(user: TestUser, mail: Mail) {
            await sendMail({ to: user.email, ...mail });
            const { id } = await running.services.db
                .selectFrom('messages')
                .select('id')
                .where('userId', '=', user.user.id)
                .where('state', 'not in', ['sent', 'scheduled', 'draft'])
                .orderBy('id', 'desc')
                .executeTakeFirstOrThrow();
            return user.get(`/messages/${id}`);
        },
        /** Lets mail from these domains pass SPF. */
        authorise(...domains: string[]) {
            for (const domain of domains) dns[domain] = { TXT: ['v=spf1 ip4:127.0.0.1 -all'] };
        },
        settle: () => running.settle(),
        /** Moving the clock also runs whatever has become due. */
        moveClockTo,
        advanceClock: (ms: number) => moveClockTo(time + ms),
        /** On the same data and ports. `whileDown` runs between the stop and the start. */
        async restart(whileDown?: () => unknown) {
            await running.stop();
            await whileDown?.();
            running = await start({ port: running.port, smtpPort: running.smtpPort });
        },
        setClock: (instant: string | number) => void (time = new Date(instant).getTime()),
        stop: () => running.stop(),
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
