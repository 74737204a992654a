import { expect, test } from 'vitest';
import { groupCommit } from '@/storage/group-commit';
import { serverWithAnn } from '../support/fixtures';

test.each([3, 200])('of %i writes that arrive together, only one that fails is undone', async (count) => {
    const { server } = await serverWithAnn();
    const { services } = server.running;
    const commit = groupCommit(services);
    const names = Array.from({ length: count }, (_, number) => `note ${number}`);

    const outcomes = await Promise.allSettled(
        names.map((name) =>
            commit(services.operatorId, async ({ db }) => {
                await db.insertInto('installation').values({ name, value: '' }).execute();
                if (name === 'note 1') throw new Error('Refused');
            }),
        ),
    );

    expect(names.filter((_, index) => outcomes[index]!.status === 'rejected')).toEqual(['note 1']);
    const kept = await services.db.selectFrom('installation').select('name').where('name', 'like', 'note %').execute();
    expect(kept.map(({ name }) => name).sort()).toEqual(names.toSpliced(1, 1).sort());
});
