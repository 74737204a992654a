/** An HTML body as a tree of only what the reading steps use. htmlparser2's own DOM costs more than its parsing. */
import { Parser } from 'htmlparser2';

/** A start tag. A newsletter repeats a few dozen hundreds of times, and elements that are written alike share one. */
export interface Tag {
    name: string;
    attribs: Record<string, string>;
}

export interface Element {
    tag: Tag;
    children: HtmlNode[];
}

/** A string is text, with its entities decoded. */
export type HtmlNode = Element | string;

export interface HtmlTree {
    children: HtmlNode[];
    /** Each distinct start tag. */
    tags: Tag[];
}

export function parseHtml(html: string): HtmlTree {
    const tree: HtmlTree = { children: [], tags: [] };
    const tagsBySource = new Map<string, Tag>();
    const outer: HtmlNode[][] = [];
    let siblings = tree.children;
    let text = '';

    function endText(): void {
        if (text) siblings.push(text);
        text = '';
    }

    function onopentag(name: string, attribs: Tag['attribs'], isImplied: boolean): void {
        const source = isImplied ? name : html.slice(parser.startIndex, parser.endIndex);
        let tag = tagsBySource.get(source);
        // Inside an SVG, the same source can give another name.
        if (tag?.name !== name) {
            tag = { name, attribs };
            tagsBySource.set(source, tag);
            tree.tags.push(tag);
        }
        const children: HtmlNode[] = [];
        endText();
        siblings.push({ tag, children });
        outer.push(siblings);
        siblings = children;
    }

    function onclosetag(): void {
        endText();
        siblings = outer.pop() ?? tree.children;
    }

    const ontext = (piece: string): void => void (text += piece);
    const parser = new Parser(
        { onopentag, onclosetag, ontext, oncomment: endText, onprocessinginstruction: endText, onend: endText },
        { detachStrings: false },
    );
    parser.end(html);
    return tree;
}

/** Works something out once for all the elements that share a tag. */
export function oncePerTag<Result extends object | string | boolean>(
    compute: (tag: Tag) => Result,
): (tag: Tag) => Result {
    const known = new Map<Tag, Result>();
    return (tag) => {
        let result = known.get(tag);
        if (result === undefined) known.set(tag, (result = compute(tag)));
        return result;
    };
}

interface Visitor {
    text?(text: string): void;
    /** Says whether to go inside. `leave` follows only for an element that was entered. */
    enter(element: Element): boolean;
    leave?(element: Element): void;
}

/** Visits what is inside, in reading order and without recursion, so that no nesting can overflow the stack. */
export function walk(root: HtmlTree | Element, visitor: Visitor): void {
    const entered: Element[] = [];
    const placesAfter: number[] = [];
    let { children } = root;
    let place = 0;
    while (place < children.length || entered.length > 0) {
        if (place === children.length) {
            const element = entered.pop()!;
            visitor.leave?.(element);
            ({ children } = entered.at(-1) ?? root);
            place = placesAfter.pop()!;
            continue;
        }
        const node = children[place++]!;
        if (typeof node === 'string') {
            visitor.text?.(node);
        } else if (visitor.enter(node)) {
            entered.push(node);
            placesAfter.push(place);
            ({ children } = node);
            place = 0;
        }
    }
}

export function textIn(element: Element): string {
    let whole = '';
    walk(element, { text: (text) => void (whole += text), enter: () => true });
    return whole;
}
