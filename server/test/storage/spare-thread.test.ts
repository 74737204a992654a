import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { spareThread } from '@/storage/spare-thread';
import { scratchFolder } from '../support/settings';

test('a task fails when its thread cannot start, and a later one runs once it can', async () => {
    const filename = join(scratchFolder(), 'double.mjs');
    const thread = spareThread<number, number>('double', { filename });
    onTestFinished(() => thread.destroy());
    await expect(thread.run(1)).rejects.toThrow(/Cannot find module/);

    writeFileSync(filename, 'export default (number) => 2 * number;');
    expect(await thread.run(2)).toBe(4);
});
