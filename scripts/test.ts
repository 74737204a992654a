/** Runs the three suites in turn (server, app, browser), and adds up their counts in one last line. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

interface Counts {
    passed: number;
    failed: number;
    skipped: number;
}

const REPORT = resolve('.cache/test-report.json');

/** Vitest writes the same report as Jest. */
function jestCounts(json: string): Counts {
    const report = JSON.parse(json);
    return { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

function playwrightCounts(json: string): Counts {
    const { expected, flaky, unexpected, skipped } = JSON.parse(json).stats;
    return { passed: expected + flaky, failed: unexpected, skipped };
}

const SUITES: [command: string, countsOf: (json: string) => Counts][] = [
    [`npx vitest run --reporter=default --reporter=json --outputFile.json="${REPORT}"`, jestCounts],
    [`npm test -w app -- --json --outputFile="${REPORT}"`, jestCounts],
    ['npx playwright test -c e2e --reporter=list,json', playwrightCounts],
];

const total: Counts = { passed: 0, failed: 0, skipped: 0 };
mkdirSync('.cache', { recursive: true });
for (const [command, countsOf] of SUITES) {
    rmSync(REPORT, { force: true });
    const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
    const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
    const counts = existsSync(REPORT) ? countsOf(readFileSync(REPORT, 'utf8')) : { passed: 0, failed: 1, skipped: 0 };
    total.passed += counts.passed;
    total.skipped += counts.skipped;
    // A suite can fail outside any test, as when a file does not load.
    total.failed += Math.max(counts.failed, status === 0 ? 0 : 1);
}

const skipped = total.skipped > 0 ? `, ${total.skipped} skipped` : '';
process.stdout.write(`${total.passed} passed, ${total.failed} failed${skipped}\n`);
process.exitCode = total.failed > 0 ? 1 : 0;
