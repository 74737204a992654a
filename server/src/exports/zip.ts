/**
 * A zip of .eml files, by PKWARE's APPNOTE 6.3. It keeps about 100 bytes a message until its end. The libraries do not
 * suit a large mailbox: yazl takes quadratic time, and client-zip miscounts past 65,535 files.
 */
import { promisify } from 'node:util';
import { crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import type { Original } from './originals';

/** Below this, a trip to the thread pool takes longer than the work. */
const SMALL_BYTES = 16 * 1024;

async function deflate(raw: Buffer): Promise<Buffer> {
    return raw.length < SMALL_BYTES ? deflateRawSync(raw) : promisify(deflateRaw)(raw);
}

const DEFLATED = 8;
/** Version 4.5 brought the 64-bit fields of Zip64 (§4.4.3.2). */
const VERSION = 45;
/** A field at its largest says that the value is in a Zip64 record (§4.4.1.4). */
const [MAX_16, MAX_32] = [0xffff, 0xffffffff];

type Field = [bytes: 2 | 4 | 8, value: number];

function record(...fields: Field[]): Buffer {
    const bytes = Buffer.allocUnsafe(fields.reduce((sum, [size]) => sum + size, 0));
    let at = 0;
    for (const [size, value] of fields) {
        at = size === 8 ? bytes.writeBigUInt64LE(BigInt(value), at) : bytes.writeUIntLE(value, at, size);
    }
    return bytes;
}

/** MS-DOS's time and date (§4.4.6), which begin in 1980. */
function dosMoment(time: number): Field[] {
    const date = new Date(Math.max(time, Date.UTC(1980, 0)));
    return [
        [2, (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5) | (date.getUTCSeconds() >> 1)],
        [2, ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate()],
    ];
}

/** The header before a file (§4.3.7), and its entry in the directory (§4.3.12). */
// prettier-ignore
function headersOf({ id, receivedAt, raw }: Original, packedSize: number, offset: number): [Buffer, Buffer] {
    const name = Buffer.from(`${new Date(receivedAt).toISOString().slice(0, 10)}-${id}.eml`);
    const sizes: Field[] = [[4, packedSize], [4, raw.length], [2, name.length]];
    const shared = record([2, VERSION], [2, 0], [2, DEFLATED], ...dosMoment(receivedAt), [4, crc32(raw)], ...sizes);
    const farOffset = offset < MAX_32 ? record() : record([2, 1], [2, 8], [8, offset]);
    const place = record([2, farOffset.length], [2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(offset, MAX_32)]);
    return [
        Buffer.concat([record([4, 0x04034b50]), shared, record([2, 0]), name]),
        Buffer.concat([record([4, 0x02014b50], [2, VERSION]), shared, place, name, farOffset]),
    ];
}

/** Zip64's end record and its locator, when a number needs them, then the plain end record (§4.3.14 to §4.3.16). */
// prettier-ignore
function ending(count: number, start: number, size: number): Buffer {
    const counts: Field[] = [[2, Math.min(count, MAX_16)], [2, Math.min(count, MAX_16)]];
    const plain = record([4, 0x06054b50], [2, 0], [2, 0], ...counts, [4, size], [4, Math.min(start, MAX_32)], [2, 0]);
    if (count < MAX_16 && start < MAX_32) return plain;
    return Buffer.concat([
        record([4, 0x06064b50], [8, 44], [2, VERSION], [2, VERSION], [4, 0], [4, 0]),
        record([8, count], [8, count], [8, size], [8, start]),
        record([4, 0x07064b50], [4, 0], [8, start + size], [4, 1]),
        plain,
    ]);
}

export async function* writeZip(originals: AsyncIterable<Original>): AsyncGenerator<Buffer> {
    // Strings, because a small Buffer would keep the whole of Node's pool page alive.
    const directory: string[] = [];
    let offset = 0;
    for await (const original of originals) {
        const packed = await deflate(original.raw);
        const [header, entry] = headersOf(original, packed.length, offset);
        directory.push(entry.toString('latin1'));
        offset += header.length + packed.length;
        yield Buffer.concat([header, packed]);
    }
    const entries = Buffer.from(directory.join(''), 'latin1');
    yield entries;
    yield ending(directory.length, offset, entries.length);
}
