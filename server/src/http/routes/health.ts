import type { Health } from '@pfmail/common/api';
import type { Routes } from '../requests';

/** HTTP starts listening after SMTP, so an answer means that both are ready. */
export const healthRoutes: Routes = (app, { config, db }) => {
    app.get('/health', async (): Promise<Health> => {
        await db.selectFrom('installation').select('name').limit(1).execute();
        return { mode: config.mode, mailDomain: config.mailDomain };
    });
};
