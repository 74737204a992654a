/** An mbox (RFC 4155) with mboxrd's quoting, which a reader can undo exactly. */
import type { Original } from './originals';

const FROM_LINE = /(^|\n)(>*From )/g;

/** The date is as C's asctime writes it: `Wed Jan 06 09:00:00 2027`. */
function separator(receivedAt: number): string {
    const [weekday, day, month, year, time] = new Date(receivedAt).toUTCString().split(/,? /);
    return `From MAILER-DAEMON ${weekday} ${month} ${day} ${time} ${year}\n`;
}

export async function* writeMbox(originals: AsyncIterable<Original>): AsyncGenerator<Buffer> {
    for await (const { receivedAt, raw } of originals) {
        // Latin-1 maps each byte to one character and back.
        const quoted = raw.toString('latin1').replace(FROM_LINE, '$1>$2');
        yield Buffer.from(`${separator(receivedAt)}${quoted}\n`, 'latin1');
    }
}
