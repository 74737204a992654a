/** A disk in memory that a test can fill. Mounting one needs root on Linux. */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Undefined where it cannot be mounted. */
export function mountSmallDisk() {
    const folder = mkdtempSync(join(tmpdir(), 'pfmail-disk-'));
    if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', folder]).status !== 0) {
        rmdirSync(folder);
        process.stderr.write('A tmpfs cannot be mounted here, so the test of a full disk is skipped.\n');
        return undefined;
    }
    const filler = join(folder, 'filler');
    return {
        folder,
        fill() {
            const { bavail, bsize } = statfsSync(folder);
            writeFileSync(filler, Buffer.alloc(bavail * bsize));
        },
        free: () => rmSync(filler),
        unmount() {
            execFileSync('umount', ['--lazy', folder]);
            rmdirSync(folder);
        },
    };
}
