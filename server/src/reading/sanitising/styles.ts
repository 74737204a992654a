import { oncePerTag, textIn, walk, type HtmlTree, type Tag } from '../html-tree';
import { readDeclarations, type Declaration } from './css-declarations';
import { tokensOf } from './css-tokens';
import { readStylesheet, type Rule } from './stylesheet';
import { concealmentBy, isHidden } from './visibility';

/** The safe part of a message's CSS, read once. */
export interface Styles {
    rules: Rule[];
    inline(tag: Tag): Declaration[];
    isHidden(tag: Tag): boolean;
}

const NO_STYLE: Declaration[] = [];

export function readStyles(tree: HtmlTree): Styles {
    const rules = stylesheetsOf(tree).flatMap(readStylesheet);
    const concealment = concealmentBy(rules);
    // Links and pictures differ in their addresses, and repeat their style.
    const known = new Map<string, Declaration[]>();

    function inline({ attribs: { style } }: Tag): Declaration[] {
        if (!style) return NO_STYLE;
        const declarations = known.get(style) ?? readDeclarations(tokensOf(style));
        known.set(style, declarations);
        return declarations;
    }

    return { rules, inline, isHidden: oncePerTag((tag) => isHidden(tag, inline(tag), concealment)) };
}

function stylesheetsOf(tree: HtmlTree): string[] {
    const sheets: string[] = [];
    walk(tree, {
        enter(element) {
            const { name, attribs } = element.tag;
            if (name === 'style') {
                sheets.push(attribs.media ? `@media ${attribs.media}{${textIn(element)}}` : textIn(element));
            }
            return name !== 'svg' && name !== 'template';
        },
    });
    return sheets;
}
