import { withoutExcessMarks } from '@pfmail/common/combining-marks';
import type { Cell, Row } from './letter';

/** No card stands further down than this, so reading stops here. */
export const MAX_ROWS = 3000;
export const MAX_CELLS_IN_ROW = 40;
const MAX_CELL_LENGTH = 3000;

/** A row before quoted replies and forwards are told apart. */
export interface DraftRow extends Row {
    isQuoted: boolean;
}

/** Soft hyphens, joiners and direction marks, which pad previews and keep phones from linking dates. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\u034f/g;
const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;
/** Anything but Latin letters, the euro, and dashes and quotes that need no change. */
const MAY_NEED_CHANGE = /[\u0300-\u200f\u00ad\u2019\u2028-\u20ab\u20ad-\uffff]/;

export function tidy(text: string): string {
    const visible = MAY_NEED_CHANGE.test(text)
        ? withoutExcessMarks(text.replace(INVISIBLE, '')).normalize().replaceAll('’', "'")
        : text;
    return visible.replace(UNTIDY_SPACE, ' ').trim().slice(0, MAX_CELL_LENGTH);
}

export function rowOf(cells: Cell[], block: number, isQuoted: boolean): DraftRow {
    return { cells, text: cells.map((cell) => cell.text).join('\t'), block, isQuoted };
}
