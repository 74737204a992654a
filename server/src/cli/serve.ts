import { fillDemo } from '@/demo/fill-demo';
import { readConfig, type Config } from '@/runtime/config';
import { startServer, type RunningServer } from '@/startup/start-server';
import { SECOND_MS } from '@pfmail/common/time';
import { fail, print } from './output';

const STOP_LIMIT_MS = 20 * SECOND_MS;

export async function serve(): Promise<void> {
    greet(await start(readConfig(process.env)));
}

/** The demo takes only its ports from the environment, so it can never reach real mail or a real relay. */
export async function demo({ lan }: { lan?: boolean }): Promise<void> {
    const { PORT, SMTP_PORT } = process.env;
    const server = await start({ ...readConfig({ PORT, SMTP_PORT }), demo: lan ? 'lan' : 'loopback' });
    await fillDemo(server.services, server.settle);
    greet(server);
}

async function start(config: Config): Promise<RunningServer> {
    const server = await startServer(config);
    // A signal may come twice, from the terminal and from npm, and the second must not cut the stop short.
    const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    signalled.then(() => stop(server)).catch(fail);
    server.services.log.info({ mode: config.mode, port: server.port, smtpPort: server.smtpPort }, 'started');
    return server;
}

/** Work that outlasts the limit is cut off as by a crash, and is taken up again at the next start. */
async function stop(server: RunningServer): Promise<void> {
    const { log } = server.services;
    setTimeout(() => {
        log.warn('stopped with work unfinished');
        process.exit(1);
    }, STOP_LIMIT_MS).unref();
    log.info('stopping');
    await server.stop();
    log.info('stopped');
}

function greet({ services: { config, publicOrigin }, httpHost, port, smtpPort }: RunningServer): void {
    if (config.demo) print('Demo: a canned mailbox in memory. Nothing is kept, and nothing is sent outside.');
    if (config.demo === 'lan') print('Anyone on the local network can open this demo.');
    else if (config.mode === 'local') print('Local mode: this machine only, with a stand-in for sign-in.');
    print(`App:  ${publicOrigin()}/app/`);
    print(`HTTP: ${httpHost}:${port}`);
    print(`SMTP: ${config.host}:${smtpPort}, for @${config.mailDomain}`);
}
