import { isTag, type Element } from 'domhandler';
import { findAll, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';

const ACTIVE_ELEMENT =
    /^(?:audio|base|embed|form|frame|iframe|image|input|link|math|meta|noscript|object|script|source|svg|track|video)$/;
const LOADING_ATTRIBUTE = /^(?:on.*|action|background|data|formaction|lowsrc|ping|poster|srcdoc|srcset|xlink:href)$/;
const OUR_PICTURE = /^(?:\/proxy\?u=\d+|data:image\/(?:png|gif|jpe?g|webp);base64,[\w+/=]+)$/i;

/** What a browser could load or run from a fragment, worked out with none of the sanitiser's own code. */
export function loadsIn(html: string): string[] {
    const elements = findAll(isTag, parseDocument(html).children);
    return elements.flatMap((element) => [...loadsOfElement(element), ...loadsOfCss(cssOf(element))]);
}

function loadsOfElement({ name, attribs }: Element): string[] {
    const attributes = Object.entries(attribs).filter(([attribute, value]) => {
        if (attribute === 'src') return !OUR_PICTURE.test(value);
        if (attribute === 'href') return name !== 'a' || !/^(?:https?|mailto|tel):/.test(value);
        return LOADING_ATTRIBUTE.test(attribute);
    });
    return [...(ACTIVE_ELEMENT.test(name) ? [name] : []), ...attributes.map(String)];
}

const cssOf = (element: Element): string =>
    element.name === 'style' ? textContent(element) : (element.attribs.style ?? '');

function loadsOfCss(css: string): string[] {
    const bare = css
        .replace(/url\('\/proxy\?u=\d+'\)|'(?:[^'\\\n]|\\[^])*'|\\['"]/g, ' ')
        .replace(/\\([0-9a-f]{1,6})\s?/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)))
        .replaceAll('\\', '');
    return bare.match(/(?:url|src|image|image-set|expression)\(|@import|@font-face|\/\*|["']/gi) ?? [];
}
