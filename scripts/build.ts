/** Builds the named parts (`server`, `web`) into dist/, and the server of the app's tests (`test-server`) into .cache/. */
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const parts = process.argv.slice(2);
if (parts.includes('server')) await buildServer();
if (parts.includes('web')) await buildWeb();
if (parts.includes('test-server')) await buildServer('server/test/support/for-apps.ts', '.cache/test-server');
