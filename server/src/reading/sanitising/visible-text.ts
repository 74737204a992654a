import type { Document, Element } from 'domhandler';
import { BLOCK_ELEMENTS, DROPPED_ELEMENTS } from './allowed-markup';
import type { Styles } from './styles';
import { walk } from './walk';

const PARAGRAPHS = new Set(['blockquote', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'pre']);
/** Senders pad their preview text with these, so that nothing else shows in a list. */
const FILLERS = /[\u00ad\u200b\ufeff]|\u034f|(?<=^|\s)\u200c/g;

/** What a reader sees of an HTML body, with its line breaks. */
export function visibleText(document: Document, styles: Styles): string {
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

    function separate({ name }: Element): void {
        if (BLOCK_ELEMENTS.has(name)) breaksDue = Math.max(breaksDue, PARAGRAPHS.has(name) ? 2 : 1);
        else if (name === 'td' || name === 'th') isSpaceDue = true;
    }

    walk(document, {
        text,
        enter(element) {
            if (DROPPED_ELEMENTS.has(element.name) || styles.isHidden(element)) return false;
            if (element.name === 'br') breaksDue++;
            if (element.name === 'pre') preformatted++;
            separate(element);
            return true;
        },
        leave(element) {
            if (element.name === 'pre') preformatted--;
            separate(element);
        },
    });
    return written;
}
