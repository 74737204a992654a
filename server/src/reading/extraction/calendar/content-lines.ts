/**
 * iCalendar's syntax (RFC 5545 §3.1), read forgivingly. Strict parsers give up on the whole file at one bad line,
 * and real invitations often have one.
 */

export interface Property {
    name: string;
    isInCapitals: boolean;
    parameters: Map<string, string>;
    value: string;
}

export interface Component {
    name: string;
    properties: Property[];
    children: Component[];
}

const FOLD = /(?:\r{0,2}\n|\r)[ \t]/g;
const LINE_BREAK = /\r\n?|\n/;
const NAME = /^[A-Za-z][\w-]*(?=[;:])/;
const NESTING_DEPTH: Record<string, number> = { VCALENDAR: 0, VEVENT: 1, VTIMEZONE: 1, STANDARD: 2, DAYLIGHT: 2 };

function readProperty(line: string): Property | undefined {
    const name = NAME.exec(line)?.[0];
    if (!name) return undefined;
    const parameters = new Map<string, string>();
    let start = name.length + 1;
    let at = name.length;
    // A quote that is never closed would swallow the value.
    const lastQuote = line.lastIndexOf('"');
    while (line[at] === ';') {
        for (at = start; at < line.length && line[at] !== ';'; at++) {
            if (line[at] === '"' && at < lastQuote) at = line.indexOf('"', at + 1);
            else if (line[at] === ':' && !isInsideZoneName(line, start, at)) break;
        }
        const [key = '', ...value] = line.slice(start, at).split('=');
        parameters.set(key.trim().toUpperCase(), value.join('=').replaceAll('"', '').trim());
        start = at + 1;
    }
    const capitals = name.toUpperCase();
    return { name: capitals, isInCapitals: name === capitals, parameters, value: line.slice(at + 1).trim() };
}

/** Some writers leave a zone such as `(UTC+01:00) Berlin` unquoted. There, the value starts only where a year does. */
function isInsideZoneName(line: string, parameterStart: number, colon: number): boolean {
    return (
        /^TZID=/i.test(line.slice(parameterStart, parameterStart + 5)) &&
        !/^: ?\d{4}/.test(line.slice(colon, colon + 6))
    );
}

/** Every VCALENDAR of a text as one component, whatever BEGIN and END lines are missing. */
export function readComponents(text: string): Component {
    const root: Component = { name: 'VCALENDAR', properties: [], children: [] };
    const open = [root];
    // A file that is indented throughout would otherwise unfold into one line.
    const indent = /^([ \t]+)BEGIN:VEVENT/im.exec(text)?.[1];
    const flush = indent ? text.replaceAll(`\n${indent}`, '\n') : text;
    for (const line of flush.replace(FOLD, '').split(LINE_BREAK)) {
        const property = readProperty(line.trim());
        if (!property) continue;
        const name = property.value.toUpperCase();
        if (property.name === 'BEGIN') {
            open.length = Math.min(open.length, Math.max(1, NESTING_DEPTH[name] ?? 3));
            if (name === root.name) continue;
            const component = { name, properties: [], children: [] };
            open.at(-1)?.children.push(component);
            open.push(component);
        } else if (property.name === 'END') {
            const depth = open.findLastIndex((component) => component.name === name);
            if (depth >= 0) open.length = Math.max(1, depth);
        } else {
            open.at(-1)?.properties.push(property);
        }
    }
    return root;
}

export function propertiesOf(component: Component, name: string): Property[] {
    return component.properties.filter((property) => property.name === name && property.value !== '');
}

/** Unescaped prose has lines such as "Location: upstairs", so the name in capitals is believed first. */
export function propertyOf(component: Component, name: string): Property | undefined {
    const found = propertiesOf(component, name);
    return found.find((property) => property.isInCapitals) ?? found[0];
}

/** A TEXT value without its escapes (RFC 5545 §3.3.11). */
export function textOf(component: Component, name: string): string | undefined {
    const value = propertyOf(component, name)?.value;
    return (
        value?.replace(/\\([\\;,:"nN])/g, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped)).trim() ||
        undefined
    );
}

export function childrenOf(component: Component, ...names: string[]): Component[] {
    return component.children.filter((child) => names.includes(child.name));
}
