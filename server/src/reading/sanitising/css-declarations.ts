import { tokenTypes } from 'css-tree/tokenizer';
import { string, url } from 'css-tree/utils';
import { writeTokens, type Token } from './css-tokens';

export interface Declaration {
    property: string;
    value: string;
    /** The sender's address of a background picture, which is not yet in `value`. */
    picture?: string;
}

/** A property is allowed by its first word: `border` stands for `border-top-color` too. */
const PROPERTY_FAMILIES = new Set(
    `align aspect background border box caption clear color column direction display empty flex float font gap grid
    height hyphens justify letter line list margin max min object opacity order outline overflow padding row table
    text unicode vertical visibility white width word writing`.split(/\s+/),
);
const FUNCTIONS = new Set(
    `calc clamp hsl hsla linear-gradient max min minmax radial-gradient repeat repeating-linear-gradient rgb rgba
    var -webkit-linear-gradient`.split(/\s+/),
);
const PROPERTY = /^(?:-webkit-)?([a-z]+)[a-z-]*$/;
const CUSTOM_PROPERTY = /^--[\w-]+$/;
/** The frame is as tall as the message, so a height taken from the frame's would grow without end. */
const FRAME_HEIGHT_UNIT = /\d[dls]?v(?:h|b|min|max)\b/i;
const PICTURE_PROPERTIES = new Set(['background', 'background-image']);

/** The declarations of a `style` attribute or a rule that are safe to keep. */
export function readDeclarations(tokens: Token[]): Declaration[] {
    const declarations: Declaration[] = [];
    let start = 0;
    for (let end = 0; end <= tokens.length; end++) {
        if (end < tokens.length && tokens[end]!.type !== tokenTypes.Semicolon) continue;
        const declaration = readDeclaration(tokens.slice(start, end));
        if (declaration) declarations.push(declaration);
        start = end + 1;
    }
    return declarations;
}

/** Gives what stands for a picture's address, or nothing if the picture must go. */
export type Admit = (address: string) => string | undefined;

export function writeDeclarations(declarations: Declaration[], admitPicture: Admit): string {
    let css = '';
    for (const { property, value, picture } of declarations) {
        const source = picture === undefined ? undefined : admitPicture(picture);
        const whole = source ? `url('${source}') ${value}`.trim() : value;
        if (whole) css += `${property}:${whole};`;
    }
    return css;
}

function readDeclaration(tokens: Token[]): Declaration | undefined {
    const colon = tokens.findIndex(({ type }) => type === tokenTypes.Colon);
    const name = colon > 0 ? writeTokens(tokens.slice(0, colon), FUNCTIONS) : undefined;
    if (!name) return undefined;
    const isCustom = CUSTOM_PROPERTY.test(name);
    const property = isCustom ? name : name.toLowerCase();
    if (!isCustom && !PROPERTY_FAMILIES.has(PROPERTY.exec(property)?.[1] ?? '')) return undefined;

    const valueTokens = tokens.slice(colon + 1);
    // Outside a string, an escape has no use in a value but to disguise it.
    if (valueTokens.some(({ type, text }) => isEscaped(type, text))) return undefined;
    const picture = PICTURE_PROPERTIES.has(property) ? takePicture(valueTokens) : undefined;
    const value = writeTokens(valueTokens, FUNCTIONS);
    return value === undefined || FRAME_HEIGHT_UNIT.test(value) ? undefined : { property, value, picture };
}

function isEscaped(type: number, text: string): boolean {
    return type !== tokenTypes.String && type !== tokenTypes.Url && text.includes('\\');
}

/** Swaps the first `url(…)` among the tokens for a space, and gives its address. */
function takePicture(tokens: Token[]): string | undefined {
    const space = { type: tokenTypes.WhiteSpace, text: ' ' };
    const start = tokens.findIndex(({ type, text }) => type === tokenTypes.Url || text.toLowerCase() === 'url(');
    if (start < 0) return undefined;
    if (tokens[start]!.type === tokenTypes.Url) return url.decode(tokens.splice(start, 1, space)[0]!.text);

    const end = tokens.findIndex(({ type }, index) => index > start && type === tokenTypes.RightParenthesis);
    const quoted = tokens.splice(start, end - start + 1, space).find(({ type }) => type === tokenTypes.String);
    return quoted && string.decode(quoted.text);
}
