import { isText, type Document, type Element } from 'domhandler';
import { readDeclarations, type Declaration } from './css-declarations';
import { tokensOf } from './css-tokens';
import { readStylesheet, type Rule } from './stylesheet';
import { concealmentBy, isHidden } from './visibility';
import { walk } from './walk';

/** The safe part of a message's CSS, read once. */
export interface Styles {
    rules: Rule[];
    inline(element: Element): Declaration[];
    isHidden(element: Element): boolean;
}

const NO_STYLE: Declaration[] = [];

export function readStyles(document: Document): Styles {
    const rules = stylesheetsOf(document).flatMap(readStylesheet);
    const concealment = concealmentBy(rules);
    // A newsletter repeats a few dozen style attributes hundreds of times.
    const known = new Map<string, Declaration[]>();

    function inline({ attribs: { style } }: Element): Declaration[] {
        if (!style) return NO_STYLE;
        const declarations = known.get(style) ?? readDeclarations(tokensOf(style));
        known.set(style, declarations);
        return declarations;
    }

    return { rules, inline, isHidden: (element) => isHidden(element, inline(element), concealment) };
}

function stylesheetsOf(document: Document): string[] {
    const sheets: string[] = [];
    walk(document, {
        text() {},
        enter({ name, attribs: { media }, firstChild }) {
            if (name === 'style' && firstChild && isText(firstChild)) {
                sheets.push(media ? `@media ${media}{${firstChild.data}}` : firstChild.data);
            }
            return name !== 'svg' && name !== 'template';
        },
        leave() {},
    });
    return sheets;
}
