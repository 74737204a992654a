// Builds dist/ for `npm pack`, and for an install from a git URL, where `prepare` is the only script that npm runs.
// npm also runs it after every install in a checkout, which should stay quick.
import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;

if (['pack', 'publish'].includes(command) || project !== process.cwd()) {
    // Earlier builds leave chunks behind.
    rmSync('dist/server', { recursive: true, force: true });
    execSync('node scripts/install.js && npm run build', {
        // Standard output is kept for npm, which prints the packed file's name there.
        stdio: ['ignore', process.stderr, process.stderr],
        // These options of the outer npm would keep the build's own tools from being installed.
        env: { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' },
    });
}
