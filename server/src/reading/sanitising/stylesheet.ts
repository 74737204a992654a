import { tokenTypes } from 'css-tree/tokenizer';
import { readDeclarations, type Declaration } from './css-declarations';
import { tokensOf, writeTokens, type Token } from './css-tokens';

/** The sender's `<body>` becomes a `<div>` with this attribute, and their rules for `body` follow it there. */
export const BODY_ATTRIBUTE = 'data-body';

export interface Rule {
    selector: string;
    declarations: Declaration[];
    /** The media queries around the rule, outermost first. */
    media: string[];
}

const MAX_MEDIA_DEPTH = 3;
const MAX_MEDIA_LENGTH = 400;
const SELECTOR_FUNCTIONS = new Set(['is', 'not', 'nth-child', 'nth-last-child', 'nth-of-type', 'where']);
const ROOT_SELECTOR = /(?<=^|[\s,>])(?:html\s+body|html|body|:root)(?![\w\\-])/gi;

/** The style rules of a sheet. Of the at-rules only `@media` is read: the others load things or are not needed. */
export function readStylesheet(css: string): Rule[] {
    const rules: Rule[] = [];
    readRules(tokensOf(css), [], rules);
    return rules;
}

function readRules(tokens: Token[], media: string[], rules: Rule[]): void {
    let start = 0;
    for (let index = 0; index < tokens.length; index++) {
        const { type } = tokens[index]!;
        if (type === tokenTypes.LeftCurlyBracket) {
            const end = endOfBlock(tokens, index);
            readRule(tokens.slice(start, index), tokens.slice(index + 1, end), media, rules);
            index = end;
        } else if (type !== tokenTypes.Semicolon && type !== tokenTypes.RightCurlyBracket) {
            continue;
        }
        start = index + 1;
    }
}

function readRule(prelude: Token[], block: Token[], media: string[], rules: Rule[]): void {
    const first = prelude.findIndex(({ type }) => type !== tokenTypes.WhiteSpace);
    if (prelude[first]?.text.toLowerCase() === '@media') {
        const query = writeTokens(prelude.slice(first + 1), SELECTOR_FUNCTIONS);
        const isAllowed = query && query.length <= MAX_MEDIA_LENGTH && media.length < MAX_MEDIA_DEPTH;
        if (isAllowed) readRules(block, [...media, query], rules);
        return;
    }
    const selector = writeTokens(prelude, SELECTOR_FUNCTIONS)?.replace(ROOT_SELECTOR, `[${BODY_ATTRIBUTE}]`);
    if (selector) rules.push({ selector, declarations: readDeclarations(block), media });
}

function endOfBlock(tokens: Token[], opening: number): number {
    let depth = 0;
    for (let index = opening; index < tokens.length; index++) {
        const { type } = tokens[index]!;
        if (type === tokenTypes.LeftCurlyBracket) depth++;
        else if (type === tokenTypes.RightCurlyBracket && --depth === 0) return index;
    }
    return tokens.length;
}

export function writeStylesheet(rules: Rule[], write: (declarations: Declaration[]) => string): string {
    let css = '';
    let open: string[] = [];
    for (const { selector, declarations, media } of rules) {
        const block = write(declarations);
        if (!block) continue;
        if (media !== open) css += '}'.repeat(open.length) + media.map((query) => `@media ${query} {`).join('');
        open = media;
        css += `${selector} {${block}}`;
    }
    return css + '}'.repeat(open.length);
}
