import type { Tag } from '../html-tree';
import type { Declaration } from './css-declarations';
import { PIXEL_SIDE } from './picture-list';
import type { Rule } from './stylesheet';

/** What a message's stylesheets do to elements, by `.class` and `#id`. */
export interface Concealment {
    hidden: Set<string>;
    /** Newsletters hide their phone layout, and show it again in a media query. That is no tracker. */
    shownAgain: Set<string>;
}

const HIDING_PROPERTIES = new Set(['display', 'opacity', 'overflow', 'visibility']);
const NAMES = /[.#][\w-]+/g;
const SINGLE_NAME = /^[a-z]*([.#][\w-]+)$/i;
const PIXELS = /^(\d+(?:\.\d+)?) ?(?:px|pt)?(?: ?!important)?$/i;

export function concealmentBy(rules: Rule[]): Concealment {
    const concealment: Concealment = { hidden: new Set(), shownAgain: new Set() };
    for (const { selector, declarations, media } of rules) {
        const isHiding = hides(declarations);
        if (media.length === 0 && isHiding) {
            for (const part of selector.split(',')) {
                const name = SINGLE_NAME.exec(part.trim())?.[1];
                if (name) concealment.hidden.add(name);
            }
        } else if (media.length > 0 && !isHiding && valueOf(declarations, 'display')) {
            for (const name of selector.match(NAMES) ?? []) concealment.shownAgain.add(name);
        }
    }
    return concealment;
}

export function isHidden({ attribs }: Tag, style: Declaration[], { hidden, shownAgain }: Concealment): boolean {
    const hidesItself = 'hidden' in attribs || hides(style);
    if (!hidesItself && hidden.size === 0) return false;
    const names = [`#${attribs.id ?? ''}`, ...(attribs.class?.split(/\s+/).map((name) => `.${name}`) ?? [])];
    return (hidesItself || names.some((name) => hidden.has(name))) && !names.some((name) => shownAgain.has(name));
}

/** A rule or a spacer, one pixel thin but long, is layout. It is told from a tracker by its other side. */
export function isPixelSized({ attribs }: Tag, style: Declaration[]): boolean {
    const sides = ['width', 'height'].flatMap((side) => {
        const length = valueOf(style, side) ?? attribs[side]?.trim();
        const lengths = [length, valueOf(style, `max-${side}`)].filter((stated) => stated !== undefined);
        const isStated = lengths.length > 0 && length !== 'auto';
        return isStated ? [Math.min(...lengths.map((stated) => Number(PIXELS.exec(stated)?.[1] ?? Infinity)))] : [];
    });
    return sides.includes(0) || (sides.length > 0 && sides.every((side) => side <= PIXEL_SIDE));
}

function hides(declarations: Declaration[]): boolean {
    if (!declarations.some(({ property }) => HIDING_PROPERTIES.has(property))) return false;
    const isZero = (property: string): boolean => parseFloat(valueOf(declarations, property) ?? '') === 0;
    const is = (property: string, word: string): boolean => valueOf(declarations, property)?.startsWith(word) ?? false;
    const isClipped = is('overflow', 'hidden') && ['height', 'max-height', 'width', 'max-width'].some(isZero);
    return isClipped || is('display', 'none') || is('visibility', 'hidden') || isZero('opacity');
}

function valueOf(declarations: Declaration[], property: string): string | undefined {
    return declarations.findLast((declaration) => declaration.property === property)?.value.toLowerCase();
}
