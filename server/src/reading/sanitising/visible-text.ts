import { walk, type HtmlTree, type Tag } from '../html-tree';
import { BLOCK_ELEMENTS, DROPPED_ELEMENTS } from './allowed-markup';
import type { Styles } from './styles';

const PARAGRAPHS = new Set(['blockquote', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'pre']);
/** Senders pad their preview text with these, so that nothing else shows in a list. */
const FILLERS = /[\u00ad\u200b\ufeff]|\u034f|(?<=^|\s)\u200c/g;

/** What a reader sees of an HTML body, with its line breaks. */
export function visibleText(tree: HtmlTree, styles: Styles): string {
    let written = '';
    let breaksDue = 0;
    let isSpaceDue = false;
    let preformatted = 0;

    function text(data: string): void {
        const spaced = preformatted > 0 ? data : data.replace(FILLERS, '').replace(/\s+/g, ' ');
        const words = preformatted > 0 ? spaced : spaced.trim();
        isSpaceDue ||= spaced !== words && spaced.startsWith(' ');
        if (!words) return;
        if (written) written += breaksDue > 0 ? '\n'.repeat(Math.min(breaksDue, 2)) : isSpaceDue ? ' ' : '';
        written += words;
        breaksDue = 0;
        isSpaceDue = spaced !== words && spaced.endsWith(' ');
    }

    function separate({ name }: Tag): void {
        if (BLOCK_ELEMENTS.has(name)) breaksDue = Math.max(breaksDue, PARAGRAPHS.has(name) ? 2 : 1);
        else if (name === 'td' || name === 'th') isSpaceDue = true;
    }

    walk(tree, {
        text,
        enter({ tag }) {
            if (DROPPED_ELEMENTS.has(tag.name) || styles.isHidden(tag)) return false;
            if (tag.name === 'br') breaksDue++;
            if (tag.name === 'pre') preformatted++;
            separate(tag);
            return true;
        },
        leave({ tag }) {
            if (tag.name === 'pre') preformatted--;
            separate(tag);
        },
    });
    return written;
}
