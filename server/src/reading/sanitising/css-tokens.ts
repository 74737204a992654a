import { tokenize, tokenTypes } from 'css-tree/tokenizer';
import { string } from 'css-tree/utils';

export interface Token {
    type: number;
    text: string;
}

const SPACE: Token = { type: tokenTypes.WhiteSpace, text: ' ' };
const LIKE_SPACE = new Set([tokenTypes.WhiteSpace, tokenTypes.Comment, tokenTypes.CDO, tokenTypes.CDC]);
const NEVER_WRITTEN = new Set([
    tokenTypes.AtKeyword,
    tokenTypes.BadString,
    tokenTypes.BadUrl,
    tokenTypes.LeftCurlyBracket,
    tokenTypes.RightCurlyBracket,
    tokenTypes.Semicolon,
    tokenTypes.Url,
]);
const CLOSER_OF = new Map([
    [tokenTypes.Function, tokenTypes.RightParenthesis],
    [tokenTypes.LeftParenthesis, tokenTypes.RightParenthesis],
    [tokenTypes.LeftSquareBracket, tokenTypes.RightSquareBracket],
]);

/** A comment becomes a space, so that the tokens on either side of it never join into a new one. */
export function tokensOf(css: string): Token[] {
    const tokens: Token[] = [];
    tokenize(css, (type, start, end) => {
        if (!LIKE_SPACE.has(type)) tokens.push({ type, text: css.slice(start, end) });
        else if (tokens.length > 0 && tokens.at(-1) !== SPACE) tokens.push(SPACE);
    });
    return tokens;
}

/**
 * Writes a value, selector or media query back out. It gives nothing if the tokens could load something, call a
 * function that is not listed, or reach past their own end.
 */
export function writeTokens(tokens: Token[], functions: ReadonlySet<string>): string | undefined {
    const awaited: number[] = [];
    let css = '';
    for (const { type, text } of tokens) {
        if (type === tokenTypes.String) {
            css += string.encode(string.decode(text), true).replaceAll('<', '\\3c ');
            continue;
        }
        if (NEVER_WRITTEN.has(type) || text.includes('<') || text.endsWith('\\')) return undefined;
        if (type === tokenTypes.Function && !functions.has(text.slice(0, -1).toLowerCase())) return undefined;
        const closer = CLOSER_OF.get(type);
        const closes = type === tokenTypes.RightParenthesis || type === tokenTypes.RightSquareBracket;
        if (closer !== undefined) awaited.push(closer);
        else if (closes && awaited.pop() !== type) return undefined;
        css += text;
    }
    return awaited.length === 0 ? css.trim() : undefined;
}
