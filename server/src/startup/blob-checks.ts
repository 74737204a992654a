/** Whether the blob store that the settings name can be used, and is the one that the database belongs with. */
import type { Config } from '@/runtime/config';
import { SetupError, withSetting } from '@/runtime/errors';
import { s3BlobStore } from '@/storage/s3-store';
import type { Store } from '@/storage/scope';

const PROBE = 'pfmail-probe';
const ROWS_LOOKED_AT = 2000;
const BLOBS_TRIED = 5;

export async function checkBucket({ bucket }: Pick<Config, 'bucket'>): Promise<void> {
    if (!bucket) return;
    const blobStore = s3BlobStore(bucket);
    await withSetting('The bucket of S3_URL', async () => {
        await blobStore.write(PROBE, Buffer.from(PROBE));
        await blobStore.read(PROBE);
    });
}

/** A server on the wrong store would put new blobs where no other node, and no later start, finds them. */
export async function checkBlobsAreThere({ db, blobStore }: Store): Promise<void> {
    const rows = await db.selectFrom('blobs').select('location').limit(ROWS_LOOKED_AT).execute();
    const locations = rows.flatMap(({ location }) => location ?? []).slice(0, BLOBS_TRIED);
    if (locations.length === 0) return;
    await Promise.any(locations.map((location) => blobStore.read(location))).catch(() => {
        throw new SetupError(
            'The large blobs of this database are not where the settings say. Check S3_URL or, without it, DATA_DIR.',
        );
    });
}
