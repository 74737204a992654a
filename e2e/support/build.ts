import { execSync } from 'node:child_process';
import { findChromium, HOW_TO_GET_CHROMIUM } from './chromium';

export default function build() {
    if (findChromium()) return void execSync('npx tsx scripts/build.ts web test-server', { stdio: 'inherit' });
    if (process.env.CI) throw new Error(HOW_TO_GET_CHROMIUM);
    process.stderr.write(`The browser tests are skipped. ${HOW_TO_GET_CHROMIUM}\n`);
}
