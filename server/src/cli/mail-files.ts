/** Reads the messages of an .eml or mbox file one at a time, so a file of any size needs little memory. */
import { createReadStream, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '@/runtime/errors';

/** What starts each message of an mbox: `From `, a sender and a date (RFC 4155), or Thunderbird's bare `From `. */
const SEPARATOR = /^From (?:\S[^\n]{0,300} \d\d?:\d\d[^\n]{0,40}|-? *\r?)\n/;
const CHUNK_BYTES = 1024 * 1024;
const LONGEST_SEPARATOR = 360;
/** Editors on Windows add a byte order mark, and copying adds blank lines. */
const LEADING_CLUTTER = /^(?:\xef\xbb\xbf)?\s*/;
const HEADER_FIELD = /^[\x21-\x39\x3b-\x7e]+[ \t]*:/;

/** A folder stands for the files under it, hidden ones aside: an unpacked export has more than a command line holds. */
export function filesAt(path: string): string[] {
    if (!existsSync(path) || !statSync(path).isDirectory()) return [path];
    const names = readdirSync(path).filter((name) => !name.startsWith('.'));
    return names.sort().flatMap((name) => filesAt(join(path, name)));
}

/** Latin-1 maps each byte to one character and back, so no message is changed by being read as text. */
function chunksOf(file: string): AsyncIterable<string> | string[] {
    const stats = statSync(file);
    // Opening a stream takes longer than reading one message whole.
    if (stats.isFile() && stats.size <= CHUNK_BYTES) return [readFileSync(file, 'latin1')];
    return createReadStream(file, { encoding: 'latin1', highWaterMark: CHUNK_BYTES });
}

export async function* messagesIn(file: string): AsyncGenerator<Buffer> {
    let text = '';
    let separator: string | undefined;
    let isFirst = true;
    for await (const chunk of chunksOf(file)) {
        let searchFrom = Math.max(0, text.length - LONGEST_SEPARATOR);
        text += chunk;
        if (isFirst) {
            text = text.replace(LEADING_CLUTTER, '');
            separator = SEPARATOR.exec(text)?.[0];
            if (!separator && !HEADER_FIELD.test(text)) break;
            text = text.slice(separator?.length);
            isFirst = false;
        }
        while (separator) {
            const at = text.indexOf('\nFrom ', searchFrom) + 1;
            if (at === 0) break;
            const next = SEPARATOR.exec(text.slice(at, at + LONGEST_SEPARATOR))?.[0];
            searchFrom = next ? 0 : at;
            if (!next) continue;
            yield unwrap(text.slice(0, at), separator);
            text = text.slice(at + next.length);
            separator = next;
        }
    }
    if (isFirst) throw new SetupError(`it is not an .eml or mbox file: ${whyUnreadable(text)}`);
    yield separator ? unwrap(text, separator) : Buffer.from(text, 'latin1');
}

function whyUnreadable(start: string): string {
    if (start === '') return 'it is empty';
    if (start.startsWith('PK\x03\x04')) return 'it is a zip, so unpack it and import the files inside';
    if (start.includes('\r') && !start.includes('\n')) return 'its lines must end with a line feed';
    return 'it must start with a header or a "From " line';
}

/** Takes off the line end that an mbox adds after a message, and one level of mboxrd's `>From ` quoting. */
function unwrap(entry: string, separator: string): Buffer {
    const ending = separator.endsWith('\r\n') ? '\r\n' : '\n';
    const message = entry.endsWith(ending) ? entry.slice(0, -ending.length) : entry;
    return Buffer.from(message.replace(/(?<=^|\n)>(?=>*From )/g, ''), 'latin1');
}
