/** Builds the named parts (`server`, `web`) into dist/. */
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const parts = process.argv.slice(2);
if (parts.includes('server')) await buildServer();
if (parts.includes('web')) await buildWeb();
