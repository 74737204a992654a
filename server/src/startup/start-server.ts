import type { AddressInfo } from 'node:net';
import { createApi, type Api } from '@/http/api';
import { BUNDLED_WEB_APP } from '@/http/web-app';
import { listenForMail } from '@/inbound/smtp';
import type { Config } from '@/runtime/config';
import { withSetting } from '@/runtime/errors';
import type { Services } from '@/runtime/services';
import { startBackground, type Background } from './background';
import { lockSqliteFolder } from './folder-lock';
import { openServices, type Overrides } from './open-services';

export interface RunningServer extends Pick<Background, 'settle'>, Pick<Api, 'routes'> {
    services: Services;
    httpHost: string;
    port: number;
    smtpPort: number;
    /** Stops listening, lets what is under way finish, and closes the database. */
    stop(): Promise<void>;
}

export async function startServer(
    config: Config,
    overrides: Overrides = {},
    webRoot = BUNDLED_WEB_APP,
): Promise<RunningServer> {
    const started: { api?: Api; background?: Background; port?: number } = {};
    const closers: (() => Promise<void> | void)[] = [await lockSqliteFolder(config)];
    async function stop(): Promise<void> {
        for (const close of closers.splice(0).reverse()) await close();
    }

    try {
        const { services, close } = await openServices(config, {
            wake: (kind) => started.background?.wake(kind),
            publish: (userId, change) => started.api?.live.publish(userId, change),
            publicOrigin: () => config.publicUrl?.origin ?? `http://localhost:${started.port}`,
            ...overrides,
        });
        closers.push(close);
        const api = (started.api = await createApi(services, webRoot));
        closers.push(api.live.close);
        const background = (started.background = await startBackground(services));
        closers.push(background.stop);
        const smtp = await withSetting(config.smtpTls ? 'SMTP_PORT or an SMTP_TLS_ file' : 'SMTP_PORT', () =>
            listenForMail(services),
        );
        closers.push(smtp.close, () => api.app.close());
        const httpHost = config.demo === 'lan' ? '0.0.0.0' : config.host;
        await withSetting('PORT', () => api.app.listen({ port: config.port, host: httpHost }));
        const port = (started.port = (api.app.server.address() as AddressInfo).port);
        return { services, httpHost, port, smtpPort: smtp.port, routes: api.routes, settle: background.settle, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
