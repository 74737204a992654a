/**
 * A stored body names its pictures as `<#0>`, `<#1>` and so on. Every `<` that a sender wrote is escaped, in text,
 * attributes and CSS alike, so a sender cannot write a reference.
 */
const REFERENCE = /<#(\d+)>/g;

export function pictureReference(index: number): string {
    return `<#${index}>`;
}

/** The URLs land in attributes and in CSS as they are, so they must hold no quote, ampersand or backslash. */
export function fillPictures(html: string, urlOf: (index: number) => string): string {
    return html.replace(REFERENCE, (_reference, index: string) => urlOf(Number(index)));
}
