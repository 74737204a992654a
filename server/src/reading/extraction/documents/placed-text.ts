/** Turns text that only has positions, as in a plain message or a PDF, into rows and columns. */
import type { Cell } from './letter';
import { type DraftRow, MAX_CELLS_IN_ROW, rowOf } from './rows';

export interface Span {
    text: string;
    left: number;
    right: number;
}

export interface PlacedLine {
    spans: Span[];
    block: number;
    isQuoted: boolean;
    /** Tabs or bars divide its cells, so their order tells their columns and their positions do not. */
    isDelimited?: boolean;
}

/** A shorter line ended because its author ended it. */
const MIN_WRAPPED_LENGTH = 55;
const MAX_PARAGRAPH_LENGTH = 1500;
const STARTS_A_FIELD = /^(?:[^:]{1,32}:(?:\s|$)|[-*•>] )/;
const ENDS_MID_SENTENCE = /(?:(?:^| )\p{Ll}+|,)$/u;
const STARTS_MID_SENTENCE = /^[\p{Ll}\p{Sc}\d(]/u;

function isWrapped(above: PlacedLine, line: PlacedLine): boolean {
    if (above.spans.length !== 1 || line.spans.length !== 1) return false;
    if (above.block !== line.block || above.isQuoted !== line.isQuoted) return false;
    const start = above.spans[0]?.text ?? '';
    const rest = line.spans[0]?.text ?? '';
    if (start.length < MIN_WRAPPED_LENGTH || STARTS_A_FIELD.test(rest)) return false;
    return STARTS_MID_SENTENCE.test(rest) || ENDS_MID_SENTENCE.test(start.slice(-30));
}

function overlap(one: Span, other: Span): number {
    return Math.min(one.right, other.right) - Math.max(one.left, other.left);
}

function mostOverlapping(span: Span, others: Span[]): Span | undefined {
    let best: Span | undefined;
    for (const other of others) {
        if (overlap(span, other) > (best ? overlap(span, best) : 0)) best = other;
    }
    return best;
}

export function rowsOfPlacedLines(lines: PlacedLine[]): DraftRow[] {
    const rows: DraftRow[] = [];
    const columns = new Map<Span, number>();
    let above: PlacedLine | undefined;
    let columnCount = 0;
    for (const line of lines) {
        const spans = line.spans.slice(0, MAX_CELLS_IN_ROW);
        const spansAbove = above?.spans.slice(0, MAX_CELLS_IN_ROW) ?? [];
        const cells = spans.map((span, index): Cell => {
            const isInOrder = line.isDelimited && spans.length === spansAbove.length;
            const over = isInOrder ? spansAbove[index] : mostOverlapping(span, spansAbove);
            const shared = over && (isInOrder || mostOverlapping(over, spans) === span) ? columns.get(over) : undefined;
            const column = shared ?? columnCount++;
            columns.set(span, column);
            return { text: span.text, column };
        });
        const last = rows.at(-1);
        if (last && above && last.text.length < MAX_PARAGRAPH_LENGTH && isWrapped(above, line)) {
            const joined = cells.map((cell) => ({ ...cell, text: `${last.text} ${cell.text}` }));
            rows[rows.length - 1] = rowOf(joined, line.block, line.isQuoted);
        } else rows.push(rowOf(cells, line.block, line.isQuoted));
        above = line;
    }
    return rows;
}
