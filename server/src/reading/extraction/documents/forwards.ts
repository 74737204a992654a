/** Tells an author's own words from a message that they forward or quote. */
import { addressParser } from 'postal-mime';
import type { Letter, Row } from './letter';
import type { DraftRow } from './rows';

// Mail programs write these in their user's language, which need not be the language of the text.
const FORWARD_PREFIX = /^\[?(?:fwd?|wg|tr|rv|i|inoltro|doorst|enc|pd|reenv)\s?:\s*/i;
const REPLY_PREFIX = /^(?:re|aw|antw|r|rif|res|odp)\s?:/i;
const FORWARD_MARK =
    /forwarded message|weitergeleitete|message (?:transféré|réexpédié)|mensaje reenviado|messaggio inoltrato|doorgestuurd bericht|mensagem (?:re)?encaminhada|przekazan(?:a|ej|ą) (?:dalej )?wiadomoś|wiadomość przekazana/i;
const FIELD_NAMES = {
    from: ['from', 'von', 'de', 'da', 'van', 'od', 'nadawca', 'mittente', 'expéditeur'],
    date: [
        ...['date', 'sent', 'datum', 'gesendet', 'envoyé', 'fecha', 'enviado', 'enviado el', 'enviada', 'enviada em'],
        ...['data', 'inviato', 'verzonden', 'wysłano', 'wysłane'],
    ],
    subject: ['subject', 'betreff', 'objet', 'sujet', 'asunto', 'oggetto', 'onderwerp', 'assunto', 'temat'],
    other: ['to', 'cc', 'reply-to', 'an', 'à', 'pour', 'para', 'a', 'aan', 'do', 'dw', 'adresat', 'antwort an'],
};
const FIELDS = new Map(Object.entries(FIELD_NAMES).flatMap(([field, names]) => names.map((name) => [name, field])));
const HEADER_LINE = /^([\p{L} -]{1,12}?)\s?:\s*(.*)/u;
const ATTRIBUTION = /^On (.{6,50}?\d:\d\d(?: ?[AP]M)?),? (.{1,200}) wrote:$/i;
const MAX_HEADER_ROWS = 8;

export interface Forward {
    from: Letter['from'];
    subject: string;
    /** As the forwarder's mail program wrote it. */
    date: string;
    rows: DraftRow[];
}

function fieldOf(row: Row | undefined): { field: string; value: string } | undefined {
    const [, name = '', value = ''] = (row && HEADER_LINE.exec(row.text)) ?? [];
    const field = FIELDS.get(name.toLowerCase());
    return field ? { field, value } : undefined;
}

function senderIn(text: string): Letter['from'] {
    const [sender] = addressParser(text.replace(/\[mailto:([^\]]{1,254})\]/, '<$1>'));
    return { address: sender?.address?.toLowerCase() ?? '', name: sender?.name ?? '' };
}

/** The headers that a mail program copies above a quoted or forwarded message. */
function copiedHeadersAt(rows: DraftRow[], start: number): Forward | undefined {
    if (!fieldOf(rows[start])) return undefined;
    const values = new Map<string, string>();
    let end = start;
    for (let index = start; index < start + MAX_HEADER_ROWS && index <= end + 1; index++) {
        const line = fieldOf(rows[index]);
        if (!line || (line.field !== 'other' && values.has(line.field))) continue;
        values.set(line.field, line.value);
        end = index + 1;
    }
    const [from, date, subject] = [values.get('from'), values.get('date'), values.get('subject')];
    if (from === undefined || date === undefined || subject === undefined) return undefined;
    return { from: senderIn(from), subject, date, rows: rows.slice(end) };
}

/** Some programs forward as they reply, under a line that says who wrote it and when. */
function attributionAt(rows: DraftRow[], index: number, subject: string): Forward | undefined {
    const [, date, from] = (rows[index + 1]?.isQuoted && ATTRIBUTION.exec(rows[index]?.text ?? '')) || [];
    if (date === undefined || from === undefined) return undefined;
    return { from: senderIn(from), subject: subject.replace(FORWARD_PREFIX, ''), date, rows: rows.slice(index + 1) };
}

export function isReply(subject: string): boolean {
    return REPLY_PREFIX.test(subject);
}

/** Outlook copies the same headers into a reply as into a forward, so there only the subject tells them apart. */
export function splitOffForward(rows: DraftRow[], subject: string): { own: Row[]; forward?: Forward } {
    const isForward = FORWARD_PREFIX.test(subject);
    for (let index = 0; index < rows.length; index++) {
        const forward = copiedHeadersAt(rows, index) ?? (isForward ? attributionAt(rows, index, subject) : undefined);
        if (!forward) continue;
        const own = rows.slice(0, index).filter((row) => !row.isQuoted);
        const mark = rows[index - 1];
        const isMarked = mark !== undefined && FORWARD_MARK.test(mark.text) && !(mark.isQuoted && isReply(subject));
        if (!isForward && !isMarked) return { own };
        // Several programs set what they forward as a quotation.
        if (forward.rows[0]?.isQuoted) forward.rows = forward.rows.map((row) => ({ ...row, isQuoted: false }));
        return { own, forward };
    }
    return { own: isForward ? rows : rows.filter((row) => !row.isQuoted) };
}
