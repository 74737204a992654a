const SNIPPET_LENGTH = 160;
const LOOKED_AT = 4000;

const QUOTED_LINE = /^[ \t]*>.*$/gm;
const WEB_ADDRESS = /[<([]?https?:\/\/\S+/g;
const RULE = /[-=_*~#]{3,}/g;
/** Newsletters pad their preview line with these. */
const INVISIBLE = /\u034f|[\u00ad\u200b\u200c\u2060\ufeff]/g;
const WORD = /[^\s\p{Cc}]+/gu;
const START = new RegExp(`^.{0,${SNIPPET_LENGTH}}`, 'u');

/** The first words of a message, for its row in a list. */
export function snippetOf(text: string): string {
    const shown = text
        .slice(0, LOOKED_AT)
        .replace(QUOTED_LINE, '')
        .replace(WEB_ADDRESS, '')
        .replace(RULE, ' ')
        .replace(INVISIBLE, '');
    let words = '';
    for (const [word] of shown.matchAll(WORD)) {
        words += words ? ` ${word}` : word;
        if (words.length >= 2 * SNIPPET_LENGTH) break;
    }
    return START.exec(words)?.[0] ?? '';
}
