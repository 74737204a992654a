import type { Document, Element } from 'domhandler';
import { ALLOWED_ELEMENTS, DROPPED_ELEMENTS, PLAIN_ATTRIBUTES, VOID_ELEMENTS } from './allowed-markup';
import { writeDeclarations, type Admit, type Declaration } from './css-declarations';
import { escapeHtml } from './escape';
import { linkAttributes } from './links';
import { admitPicture, type PictureList } from './picture-list';
import type { Styles } from './styles';
import { BODY_ATTRIBUTE, writeStylesheet } from './stylesheet';
import { isPixelSized } from './visibility';
import { walk } from './walk';

/** Elements nested deeper than this lose their tags, and keep their text and pictures. */
const MAX_DEPTH = 200;
const BACKGROUND_ELEMENTS = new Set(['body', 'table', 'td', 'th', 'tr']);
const COLOUR = /^(?:#?([0-9a-f]{6})|#[0-9a-f]{3}|[a-z]+)$/i;

interface SafeHtml {
    html: string;
    pictures: string[];
    trackersRemoved: number;
}

/** Writes a new fragment from the allow-list. No part of the sender's source is passed through unescaped. */
export function writeHtml(document: Document, styles: Styles): SafeHtml {
    const pictures: PictureList = { indexOfSource: new Map(), trackers: new Set() };
    const open: Element[] = [];
    let outermostHidden: Element | undefined;
    let bodyAttributes: string | undefined;
    let scripts = 0;
    let content = '';

    function enter(element: Element): boolean {
        const { name } = element;
        if (name === 'script' && !element.attribs.type?.includes('json')) scripts++;
        if (DROPPED_ELEMENTS.has(name)) return false;
        if (!outermostHidden && styles.isHidden(element)) outermostHidden = element;

        const isUnseen = outermostHidden !== undefined;
        if (name === 'body') {
            bodyAttributes ??= attributesOf(element, styles.inline(element), pictures, isUnseen);
        } else if (name === 'img') {
            content += pictureOf(element, styles.inline(element), pictures, isUnseen);
        } else if (ALLOWED_ELEMENTS.has(name) && (open.length < MAX_DEPTH || VOID_ELEMENTS.has(name))) {
            content += `<${name}${attributesOf(element, styles.inline(element), pictures, isUnseen)}>`;
            if (!VOID_ELEMENTS.has(name)) open.push(element);
        }
        return true;
    }

    function leave(element: Element): void {
        if (element === outermostHidden) outermostHidden = undefined;
        if (element === open.at(-1)) content += `</${open.pop()!.name}>`;
    }

    walk(document, { enter, leave, text: (text) => void (content += escapeHtml(text)) });
    const css = writeStylesheet(styles.rules, (declarations) =>
        writeDeclarations(declarations, (address) => admitPicture(pictures, address, false)),
    );
    return {
        html: `${css && `<style>${css}</style>`}<div ${BODY_ATTRIBUTE}${bodyAttributes ?? ''}>${content}</div>`,
        pictures: [...pictures.indexOfSource.keys()],
        trackersRemoved: pictures.trackers.size + scripts,
    };
}

function pictureOf(element: Element, style: Declaration[], pictures: PictureList, isHidden: boolean): string {
    const { src, srcset } = element.attribs;
    const address = src || srcset?.trim().split(/\s/, 1)[0] || '';
    const isUnseen = isHidden || isPixelSized(element, style);
    const source = admitPicture(pictures, address, isUnseen);
    return source ? `<img src="${source}"${attributesOf(element, style, pictures, isUnseen)}>` : '';
}

function attributesOf(element: Element, style: Declaration[], pictures: PictureList, isHidden: boolean): string {
    const { name, attribs } = element;
    let written = name === 'a' && attribs.href ? linkAttributes(attribs.href) : '';
    for (const attribute in attribs) {
        if (PLAIN_ATTRIBUTES.has(attribute)) written += ` ${attribute}="${escapeHtml(attribs[attribute]!)}"`;
    }
    const older = BACKGROUND_ELEMENTS.has(name) ? styleOfAttributes(element) : [];
    const admit: Admit = (address) => admitPicture(pictures, address, isHidden || isPixelSized(element, style));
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
function styleOfAttributes({ name, attribs }: Element): Declaration[] {
    const declarations: Declaration[] = [];
    if (attribs.background) declarations.push({ property: 'background-image', value: '', picture: attribs.background });
    if (name !== 'body') return declarations;
    for (const [property, colour] of Object.entries({ 'background-color': attribs.bgcolor, color: attribs.text })) {
        const match = COLOUR.exec(colour?.trim() ?? '');
        if (match) declarations.push({ property, value: match[1] ? `#${match[1]}` : match[0] });
    }
    return declarations;
}
