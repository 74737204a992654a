import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE = join(__dirname, '../src');
const read = (path: string) => readFileSync(join(SOURCE, path), 'utf8');
const SIGNS_UP = /^(?:(?:export )?const \w+ =\s+)?(?:create(?:Saved|Record)Store|registerStore|defineQueuedAction)\b/m;

test('every module that signs up a store or a queued action runs at the start', () => {
    const signingUp = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter(
        (path) => /\.tsx?$/.test(path) && SIGNS_UP.test(read(path)),
    );
    const started = [...read('stores/everyStore.ts').matchAll(/^import '(.+)';$/gm)].map(([, path]) =>
        join('stores', `${path}.ts`),
    );
    expect(signingUp.sort()).toEqual(started.sort());
});
