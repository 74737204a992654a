/** Reads schema.org JSON-LD and microdata into one shape. */
import { type ChildNode, type Element, isTag } from 'domhandler';
import { findAll, textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { jsonrepair, JSONRepairError } from 'jsonrepair';
import type { ParsedMail } from '../../parse';
import type { MarkupItem } from '../documents/letter';
import { tidy } from '../documents/rows';

const MAX_ITEMS = 50;
const MAX_JSON_LENGTH = 200_000;
const MAX_JSON_DEPTH = 20;
const MAX_HTML_DEPTH = 200;
const HAS_MARKUP = /ld\+json|itemscope/i;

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

function itemsOfJson(json: string): MarkupItem[] {
    if (json.length > MAX_JSON_LENGTH) return [];
    try {
        const items = [cleaned(JSON.parse(jsonrepair(json)), 0)].flat().filter(isItem);
        return items.flatMap((item) => ('@graph' in item ? itemsAt(item, '@graph') : [item]));
    } catch (error) {
        // Markup past repair, or nested past the stack, says nothing; the visible text is still read.
        if (error instanceof JSONRepairError || error instanceof SyntaxError || error instanceof RangeError) return [];
        throw error;
    }
}

function microdataValue(element: Element): string {
    const { content, datetime, href, src, value } = element.attribs;
    const link = element.name === 'a' && element.attribs.itemprop !== 'url' ? undefined : href;
    return bareName(tidy(content ?? datetime ?? link ?? src ?? value ?? textContent(element)));
}

function collectMicrodata(nodes: ChildNode[], owner: MarkupItem | undefined, found: MarkupItem[], depth: number): void {
    if (depth > MAX_HTML_DEPTH) return;
    for (const element of nodes.filter(isTag)) {
        const { itemprop, itemscope, itemtype = '' } = element.attribs;
        const item = itemscope === undefined ? undefined : { '@type': bareName(itemtype.trim()) };
        if (owner && itemprop) {
            const value = item ?? microdataValue(element);
            for (const name of itemprop.split(/\s+/).filter((word) => /^[a-z]/i.test(word))) {
                const earlier = Object.hasOwn(owner, name) ? owner[name] : undefined;
                if (Array.isArray(earlier)) earlier.push(value);
                else owner[name] = earlier === undefined ? value : [earlier, value];
            }
        } else if (item) found.push(item);
        collectMicrodata(element.children, item ?? owner, found, depth + 1);
    }
}

export function readMarkup({ email, html }: ParsedMail): MarkupItem[] {
    if (!html || !HAS_MARKUP.test(email.html ?? '')) return [];
    const scripts = findAll((element) => element.name === 'script', html.children);
    const items = scripts
        .filter((script) => script.attribs.type?.toLowerCase().includes('ld+json'))
        .slice(0, MAX_ITEMS)
        .flatMap((script) => itemsOfJson(textContent(script)));
    collectMicrodata(html.children, undefined, items, 0);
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
