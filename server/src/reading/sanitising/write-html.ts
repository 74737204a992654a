import { oncePerTag, walk, type Element, type HtmlTree, type Tag } from '../html-tree';
import { ALLOWED_ELEMENTS, DROPPED_ELEMENTS, PLAIN_ATTRIBUTES, VOID_ELEMENTS } from './allowed-markup';
import { writeDeclarations, type Admit, type Declaration } from './css-declarations';
import { escapeHtml } from './escape';
import { linkAttributes } from './links';
import { admitPicture, type PictureList } from './picture-list';
import type { Styles } from './styles';
import { BODY_ATTRIBUTE, writeStylesheet } from './stylesheet';
import { isPixelSized } from './visibility';

/** Elements nested deeper than this lose their tags, and keep their text and pictures. */
const MAX_DEPTH = 200;
const BACKGROUND_ELEMENTS = new Set(['body', 'table', 'td', 'th', 'tr']);
const END_TAGS = new Map([...ALLOWED_ELEMENTS].map((name) => [name, `</${name}>`]));
const COLOUR = /^(?:#?([0-9a-f]{6})|#[0-9a-f]{3}|[a-z]+)$/i;

interface SafeHtml {
    html: string;
    pictures: string[];
    trackersRemoved: number;
}

/** Writes a new fragment from the allow-list. No part of the sender's source is passed through unescaped. */
export function writeHtml(tree: HtmlTree, styles: Styles): SafeHtml {
    const pictures: PictureList = { indexOfSource: new Map(), trackers: new Set() };
    const open: Element[] = [];
    let outermostHidden: Element | undefined;
    let bodyAttributes: string | undefined;
    let scripts = 0;
    let content = '';

    const startTags = (isUnseen: boolean): ((tag: Tag) => string) =>
        oncePerTag((tag) =>
            tag.name === 'img'
                ? pictureOf(tag, styles.inline(tag), pictures, isUnseen)
                : `<${tag.name}${attributesOf(tag, styles.inline(tag), pictures, isUnseen)}>`,
        );
    const [seenStartOf, unseenStartOf] = [startTags(false), startTags(true)];

    function enter(element: Element): boolean {
        const { tag } = element;
        const { name } = tag;
        if (name === 'script' && !tag.attribs.type?.includes('json')) scripts++;
        if (DROPPED_ELEMENTS.has(name)) return false;
        if (!outermostHidden && styles.isHidden(tag)) outermostHidden = element;

        const isUnseen = outermostHidden !== undefined;
        if (name === 'body') {
            bodyAttributes ??= attributesOf(tag, styles.inline(tag), pictures, isUnseen);
        } else if (ALLOWED_ELEMENTS.has(name) && (open.length < MAX_DEPTH || VOID_ELEMENTS.has(name))) {
            content += isUnseen ? unseenStartOf(tag) : seenStartOf(tag);
            if (!VOID_ELEMENTS.has(name)) open.push(element);
        }
        return true;
    }

    function leave(element: Element): void {
        if (element === outermostHidden) outermostHidden = undefined;
        if (element === open.at(-1)) content += END_TAGS.get(open.pop()!.tag.name);
    }

    walk(tree, { enter, leave, text: (text) => void (content += escapeHtml(text)) });
    const css = writeStylesheet(styles.rules, (declarations) =>
        writeDeclarations(declarations, (address) => admitPicture(pictures, address, false)),
    );
    return {
        html: `${css && `<style>${css}</style>`}<div ${BODY_ATTRIBUTE}${bodyAttributes ?? ''}>${content}</div>`,
        pictures: [...pictures.indexOfSource.keys()],
        trackersRemoved: pictures.trackers.size + scripts,
    };
}

function pictureOf(tag: Tag, style: Declaration[], pictures: PictureList, isHidden: boolean): string {
    const { src, srcset } = tag.attribs;
    const address = src || srcset?.trim().split(/\s/, 1)[0] || '';
    const isUnseen = isHidden || isPixelSized(tag, style);
    const source = admitPicture(pictures, address, isUnseen);
    return source ? `<img src="${source}"${attributesOf(tag, style, pictures, isUnseen)}>` : '';
}

function attributesOf(tag: Tag, style: Declaration[], pictures: PictureList, isHidden: boolean): string {
    const { name, attribs } = tag;
    let written = name === 'a' && attribs.href ? linkAttributes(attribs.href) : '';
    for (const attribute in attribs) {
        if (PLAIN_ATTRIBUTES.has(attribute)) written += ` ${attribute}="${escapeHtml(attribs[attribute]!)}"`;
    }
    const older = BACKGROUND_ELEMENTS.has(name) ? styleOfAttributes(tag) : [];
    const admit: Admit = (address) => admitPicture(pictures, address, isHidden || isPixelSized(tag, style));
    return written + styleAttribute(older.length > 0 ? [...older, ...style] : style, admit);
}

/** Elements with the same `style` share their declarations. Those that name no picture are written once. */
const writtenStyles = new WeakMap<Declaration[], string>();

function styleAttribute(declarations: Declaration[], admit: Admit): string {
    const known = writtenStyles.get(declarations);
    if (known !== undefined) return known;
    const css = writeDeclarations(declarations, admit);
    // The only `<` in this CSS opens a picture reference, and must stay.
    const attribute = css && ` style="${css.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"`;
    if (declarations.every(({ picture }) => picture === undefined)) writtenStyles.set(declarations, attribute);
    return attribute;
}

/** Old attributes that name a picture, or that mean nothing on the `<div>` that stands for the body. */
function styleOfAttributes({ name, attribs }: Tag): Declaration[] {
    const declarations: Declaration[] = [];
    if (attribs.background) declarations.push({ property: 'background-image', value: '', picture: attribs.background });
    if (name !== 'body') return declarations;
    for (const [property, colour] of Object.entries({ 'background-color': attribs.bgcolor, color: attribs.text })) {
        const match = COLOUR.exec(colour?.trim() ?? '');
        if (match) declarations.push({ property, value: match[1] ? `#${match[1]}` : match[0] });
    }
    return declarations;
}
