import type { Sheet } from './letter';
import { type PlacedLine, rowsOfPlacedLines, type Span } from './placed-text';
import { MAX_ROWS, tidy } from './rows';

const MAX_PAGES = 8;
const MAX_PIECES_ON_PAGE = 10_000;
const MAX_READING_MS = 5000;

/** Gaps, in heights of the type. */
const WORD_GAP = 0.15;
const COLUMN_GAP = 0.9;
const SAME_LINE_GAP = 0.45;
const PARAGRAPH_GAP = 1.9;

/** The library gives each word of letter-spaced type by itself, with spaces between its letters. */
const SPACED_WORD = /^\S{1,2}(?: \S{1,2})+$/;
const FOUR_SPACED_LETTERS = /(?: \p{L}){3}(?: |$)/u;

interface Piece extends Span {
    top: number;
    height: number;
}

interface TextChunk {
    items: { str?: string; transform: number[]; width: number; height: number }[];
}

type PdfDocument = Awaited<ReturnType<typeof import('unpdf').getDocumentProxy>>;

async function piecesOnPage(pdf: PdfDocument, pageNumber: number, deadline: number): Promise<Piece[]> {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1 });
    const pieces: Piece[] = [];
    const chunks: ReadableStreamDefaultReader<TextChunk> = page.streamTextContent().getReader();
    for (let chunk = await chunks.read(); !chunk.done; chunk = await chunks.read()) {
        if (performance.now() > deadline) throw new Error('A PDF took too long to read');
        if (pieces.length > MAX_PIECES_ON_PAGE) throw new Error('A PDF page has too much text to read');
        for (const { str, transform, width, height } of chunk.value.items) {
            if (!str?.trim()) continue;
            const [left = 0, top = 0] = viewport.convertToViewportPoint(transform[4] ?? 0, transform[5] ?? 0);
            pieces.push({
                text: str,
                left,
                right: left + width,
                top,
                height: height || 1,
            });
        }
    }
    return pieces;
}

/** Justified prose has wide gaps too, but all alike and between single words, of which some are in small letters. */
function isJustified(pieces: Piece[]): boolean {
    const gaps = pieces.slice(1).map(({ left, height }, index) => (left - (pieces[index]?.right ?? 0)) / height);
    const isEven = gaps.length > 2 && gaps.every((gap) => Math.abs(gap - (gaps[0] ?? 0)) < WORD_GAP / 2);
    return (
        isEven && pieces.every(({ text }) => !text.includes(' ')) && pieces.some(({ text }) => /^\p{Ll}{3}/u.test(text))
    );
}

function spansOfLine(pieces: Piece[]): Span[] {
    // Some programs make bold type, or a shadow, by printing it twice.
    const isReprint = (piece: Piece, before?: Piece): boolean =>
        piece.text === before?.text && piece.left - before.left < WORD_GAP * piece.height;
    const printed = pieces
        .sort((one, other) => one.left - other.left)
        .filter((piece, index) => !isReprint(piece, pieces[index - 1]));
    const columnGap = isJustified(printed) ? Infinity : COLUMN_GAP;
    const isSpacedOut = printed.some(({ text }) => SPACED_WORD.test(text) && FOUR_SPACED_LETTERS.test(text));
    const spans: Span[] = [];
    for (const { text: written, left, right, height } of printed) {
        const text = isSpacedOut && SPACED_WORD.test(written) ? written.replaceAll(' ', '') : written;
        const last = spans.at(-1);
        if (!last || left - last.right > columnGap * height) spans.push({ text, left, right });
        else {
            last.text += left - last.right > WORD_GAP * height ? ` ${text}` : text;
            last.right = Math.max(last.right, right);
        }
    }
    return spans.map((span) => ({ ...span, text: tidy(span.text) })).filter((span) => span.text);
}

function linesOfPage(pieces: Piece[], firstBlock: number): PlacedLine[] {
    const groups: { top: number; height: number; pieces: Piece[] }[] = [];
    for (const piece of pieces.sort((one, other) => one.top - other.top)) {
        const last = groups.at(-1);
        if (last && piece.top - last.top < SAME_LINE_GAP * piece.height) last.pieces.push(piece);
        else groups.push({ top: piece.top, height: piece.height, pieces: [piece] });
    }
    let block = firstBlock;
    return groups.map((group, index) => {
        if (group.top - (groups[index - 1]?.top ?? group.top) > PARAGRAPH_GAP * group.height) block++;
        return { spans: spansOfLine(group.pieces), block, isQuoted: false };
    });
}

/** The visible text of a PDF's first pages, and the XML files that an e-invoice embeds in it. */
export async function readPdf(bytes: Uint8Array): Promise<{ sheet: Sheet; xmlFiles: Uint8Array[] }> {
    // Most mail has no PDF, and the library is large.
    const { getDocumentProxy } = await import('unpdf');
    // The library takes over the memory that it is given, so it gets a copy.
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    try {
        const deadline = performance.now() + MAX_READING_MS;
        const lines: PlacedLine[] = [];
        for (let page = 1; page <= Math.min(pdf.numPages, MAX_PAGES); page++) {
            const pieces = await piecesOnPage(pdf, page, deadline);
            lines.push(...linesOfPage(pieces, (lines.at(-1)?.block ?? -1) + 1));
        }
        const embedded: Record<string, { filename: string; content: Uint8Array }> = (await pdf.getAttachments()) ?? {};
        const rows = rowsOfPlacedLines(lines.filter((line) => line.spans.length > 0).slice(0, MAX_ROWS));
        return {
            sheet: { source: 'pdf', rows, links: [] },
            xmlFiles: Object.values(embedded)
                .filter((file) => /\.xml$/i.test(file.filename))
                .map((file) => file.content),
        };
    } finally {
        await pdf.destroy();
    }
}
