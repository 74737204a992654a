const SPECIAL = /[&<>"]/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Makes text safe between tags and inside a double-quoted attribute. */
export function escapeHtml(text: string): string {
    return text.search(SPECIAL) < 0 ? text : text.replace(SPECIAL, (character) => ENTITIES[character]!);
}
