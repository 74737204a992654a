import { fillDemo } from '@/demo/fill-demo';
import { readConfig, type Config } from '@/runtime/config';
import { startServer, type RunningServer } from '@/startup/start-server';
import { print } from './output';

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
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
    return server;
}

function greet({ services: { config, publicOrigin }, httpHost, port, smtpPort }: RunningServer): void {
    if (config.demo) print('Demo: a canned mailbox in memory. Nothing is kept, and nothing is sent outside.');
    if (config.demo === 'lan') print('Anyone on the local network can open this demo.');
    else if (config.mode === 'local') print('Local mode: this machine only, with a stand-in for sign-in.');
    print(`App:  ${publicOrigin()}/app/`);
    print(`HTTP: ${httpHost}:${port}`);
    print(`SMTP: ${config.host}:${smtpPort}, for @${config.mailDomain}`);
}
