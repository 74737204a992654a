const SNIPPET_LENGTH = 160;
const LOOKED_AT = 4000;

const QUOTED_LINE = /^[ \t]*>.*$/gm;
const WEB_ADDRESS = /[<([]?https?:\/\/\S+/g;
const RULE = /[-=_*~#]{3,}/g;
/** Newsletters pad their preview line with these. */
const INVISIBLE = /\u034f|[\u00ad\u200b\u200c\u2060\ufeff]/g;

/** The first words of a message, for its row in a list. */
export function snippetOf(text: string): string {
    const words = text
        .slice(0, LOOKED_AT)
        .replace(QUOTED_LINE, '')
        .replace(WEB_ADDRESS, '')
        .replace(RULE, ' ')
        .replace(INVISIBLE, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
    return [...words.slice(0, 2 * SNIPPET_LENGTH)].slice(0, SNIPPET_LENGTH).join('');
}
