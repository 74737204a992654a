/** Reads schema.org JSON-LD, microdata and RDFa Lite into one shape. */
import { decodeHTMLStrict } from 'entities';
import { jsonrepair } from 'jsonrepair';
import { type Element, type HtmlNode, type HtmlTree, type Tag, textIn, walk } from '../../html-tree';
import type { ParsedMail } from '../../parse';
import type { MarkupItem } from '../documents/letter';
import { tidy } from '../documents/rows';

const MAX_ITEMS = 50;
const MAX_JSON_LENGTH = 200_000;
/** Repair takes more than linear time, so only small scripts get it. */
const MAX_REPAIRED_LENGTH = 20_000;
const MAX_SCRIPTS = 12;
const MAX_JSON_DEPTH = 20;
const MAX_HTML_DEPTH = 200;
/** Properties inside properties would each read the same text again. */
const MAX_NESTED_TEXTS = 3;

/** `http://schema.org/Invoice` and `schema:Invoice` are both `Invoice`. */
function bareName(name: string): string {
    return name.replace(/^(?:https?:\/\/(?:www\.)?schema\.org\/|schema:)/i, '');
}

function isItem(value: unknown): value is MarkupItem {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function cleaned(value: unknown, depth: number): unknown {
    if (typeof value === 'string') return bareName(tidy(decodeHTMLStrict(value)));
    if (depth > MAX_JSON_DEPTH) return undefined;
    if (Array.isArray(value)) return value.map((entry) => cleaned(entry, depth + 1));
    if (!isItem(value)) return value;
    const item = Object.fromEntries(
        Object.entries(value).map(([name, entry]) => [bareName(name.trim()), cleaned(entry, depth + 1)]),
    );
    return { ...item, '@type': [item['@type']].flat().find((type) => typeof type === 'string') };
}

function parsed(json: string): unknown {
    try {
        return JSON.parse(json);
    } catch {
        return undefined;
    }
}

/** Markup past repair, or nested past the stack, says nothing; the visible text is still read. */
function repaired(json: string): unknown {
    try {
        return json.length <= MAX_REPAIRED_LENGTH ? JSON.parse(jsonrepair(json)) : undefined;
    } catch {
        return undefined;
    }
}

function itemsOfJson(json: string): MarkupItem[] {
    if (json.length > MAX_JSON_LENGTH) return [];
    const items = [cleaned(parsed(json) ?? repaired(json), 0)].flat().filter(isItem);
    return items.flatMap((item) => ('@graph' in item ? itemsAt(item, '@graph') : [item]));
}

function microdataValue(element: Element): string {
    const { content, datetime, href, src, value } = element.tag.attribs;
    const link = element.tag.name === 'a' && element.tag.attribs.itemprop !== 'url' ? undefined : href;
    return bareName(tidy(content ?? datetime ?? link ?? src ?? value ?? textIn(element)));
}

interface Place {
    owner?: MarkupItem;
    depth: number;
    textsAbove: number;
}

function collectMicrodata(nodes: HtmlNode[], found: MarkupItem[], { owner, depth, textsAbove }: Place): void {
    if (depth > MAX_HTML_DEPTH || textsAbove > MAX_NESTED_TEXTS) return;
    for (const element of nodes.filter((node) => typeof node !== 'string')) {
        const { property, typeof: type, itemprop = property, itemscope = type, itemtype = type } = element.tag.attribs;
        const item = itemscope === undefined ? undefined : { '@type': bareName(itemtype?.trim() ?? '') };
        if (owner && itemprop) {
            const value = item ?? microdataValue(element);
            for (const name of itemprop.split(/\s+/).filter((word) => /^[a-z]/i.test(word))) {
                const earlier = Object.hasOwn(owner, name) ? owner[name] : undefined;
                if (Array.isArray(earlier)) earlier.push(value);
                else owner[name] = earlier === undefined ? value : [earlier, value];
            }
        } else if (item) found.push(item);
        const readsText = !item && itemprop !== undefined && element.tag.attribs.content === undefined;
        collectMicrodata(element.children, found, {
            owner: item ?? owner,
            depth: depth + 1,
            textsAbove: textsAbove + Number(readsText),
        });
    }
}

const holdsJson = ({ name, attribs }: Tag): boolean => name === 'script' && /ld\+json/i.test(attribs.type ?? '');
const startsItem = ({ attribs }: Tag): boolean => (attribs.itemscope ?? attribs.typeof) !== undefined;

function scriptsIn(tree: HtmlTree): Element[] {
    const scripts: Element[] = [];
    walk(tree, {
        enter(element) {
            if (holdsJson(element.tag)) scripts.push(element);
            return true;
        },
    });
    return scripts;
}

export function readMarkup({ html }: ParsedMail): MarkupItem[] {
    if (!html) return [];
    const scripts = html.tags.some(holdsJson) ? scriptsIn(html) : [];
    const items = scripts.slice(0, MAX_SCRIPTS).flatMap((script) => itemsOfJson(textIn(script)));
    if (html.tags.some(startsItem)) collectMicrodata(html.children, items, { depth: 0, textsAbove: 0 });
    return items.slice(0, MAX_ITEMS);
}

/** Any property may hold one value or a list. */
function valuesAt(item: MarkupItem, path: string[]): unknown[] {
    return path.reduce<unknown[]>((values, name) => values.filter(isItem).flatMap((owner) => owner[name]), [item]);
}

export function itemsAt(item: MarkupItem, ...path: string[]): MarkupItem[] {
    return valuesAt(item, path).filter(isItem);
}

/** The first text at a path of properties. Where a thing stands in place of text, its name. */
export function textAt(item: MarkupItem, ...path: string[]): string | undefined {
    const text = valuesAt(item, path)
        .map((value) => (isItem(value) ? (value.name ?? value['@value'] ?? value['@id']) : value))
        .find((value) => (typeof value === 'string' && value !== '') || typeof value === 'number');
    return text === undefined ? undefined : String(text);
}
